import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function OperatorOrdersScreen(): ReactElement {
  return (
    <Screen>
      <Text>OperatorOrders</Text>
    </Screen>
  );
}
