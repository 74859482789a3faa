import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function RestrictedAccountScreen(): ReactElement {
  return (
    <Screen>
      <Text>RestrictedAccount</Text>
    </Screen>
  );
}
