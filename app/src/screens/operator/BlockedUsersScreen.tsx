import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function BlockedUsersScreen(): ReactElement {
  return (
    <Screen>
      <Text>BlockedUsers</Text>
    </Screen>
  );
}
