import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function PaymentScreen(): ReactElement {
  return (
    <Screen>
      <Text>Payment</Text>
    </Screen>
  );
}
