import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function WorkScreen(): ReactElement {
  return (
    <Screen>
      <Text>Work</Text>
    </Screen>
  );
}
