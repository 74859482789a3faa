import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function NotificationsScreen(): ReactElement {
  return (
    <Screen>
      <Text>Notifications</Text>
    </Screen>
  );
}
