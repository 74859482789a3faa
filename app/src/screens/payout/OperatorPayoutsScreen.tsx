import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function OperatorPayoutsScreen(): ReactElement {
  return (
    <Screen>
      <Text>OperatorPayouts</Text>
    </Screen>
  );
}
