import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <Text>More</Text>
    </Screen>
  );
}
