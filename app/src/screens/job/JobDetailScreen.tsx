import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function JobDetailScreen(): ReactElement {
  return (
    <Screen>
      <Text>JobDetail</Text>
    </Screen>
  );
}
