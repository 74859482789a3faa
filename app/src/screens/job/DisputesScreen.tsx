import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function DisputesScreen(): ReactElement {
  return (
    <Screen>
      <Text>Disputes</Text>
    </Screen>
  );
}
