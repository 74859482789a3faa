import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function OrderDetailScreen(): ReactElement {
  return (
    <Screen>
      <Text>OrderDetail</Text>
    </Screen>
  );
}
