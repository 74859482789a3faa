import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ReportsScreen(): ReactElement {
  return (
    <Screen>
      <Text>Reports</Text>
    </Screen>
  );
}
