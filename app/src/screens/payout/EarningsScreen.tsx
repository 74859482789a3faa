import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function EarningsScreen(): ReactElement {
  return (
    <Screen>
      <Text>Earnings</Text>
    </Screen>
  );
}
