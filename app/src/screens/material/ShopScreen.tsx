import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ShopScreen(): ReactElement {
  return (
    <Screen>
      <Text>Shop</Text>
    </Screen>
  );
}
