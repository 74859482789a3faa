import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ProRequestScreen(): ReactElement {
  return (
    <Screen>
      <Text>ProRequest</Text>
    </Screen>
  );
}
