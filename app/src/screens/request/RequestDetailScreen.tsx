import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function RequestDetailScreen(): ReactElement {
  return (
    <Screen>
      <Text>RequestDetail</Text>
    </Screen>
  );
}
