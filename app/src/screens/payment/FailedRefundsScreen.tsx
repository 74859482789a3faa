import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function FailedRefundsScreen(): ReactElement {
  return (
    <Screen>
      <Text>FailedRefunds</Text>
    </Screen>
  );
}
