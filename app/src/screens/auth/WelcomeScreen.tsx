import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <Text>Welcome</Text>
    </Screen>
  );
}
