import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ProSettingsScreen(): ReactElement {
  return (
    <Screen>
      <Text>ProSettings</Text>
    </Screen>
  );
}
