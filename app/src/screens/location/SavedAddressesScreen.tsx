import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function SavedAddressesScreen(): ReactElement {
  return (
    <Screen>
      <Text>SavedAddresses</Text>
    </Screen>
  );
}
