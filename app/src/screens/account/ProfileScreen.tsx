import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <Text>Profile</Text>
    </Screen>
  );
}
