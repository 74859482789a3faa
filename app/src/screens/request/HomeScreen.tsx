import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <Text>Home</Text>
    </Screen>
  );
}
