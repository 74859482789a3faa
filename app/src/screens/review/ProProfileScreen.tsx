import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ProProfileScreen(): ReactElement {
  return (
    <Screen>
      <Text>ProProfile</Text>
    </Screen>
  );
}
