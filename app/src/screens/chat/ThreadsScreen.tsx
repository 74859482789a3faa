import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ThreadsScreen(): ReactElement {
  return (
    <Screen>
      <Text>Threads</Text>
    </Screen>
  );
}
