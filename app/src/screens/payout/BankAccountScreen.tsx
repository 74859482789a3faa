import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function BankAccountScreen(): ReactElement {
  return (
    <Screen>
      <Text>BankAccount</Text>
    </Screen>
  );
}
