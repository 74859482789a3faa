import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function OrdersScreen(): ReactElement {
  return (
    <Screen>
      <Text>Orders</Text>
    </Screen>
  );
}
