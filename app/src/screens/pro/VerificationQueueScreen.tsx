import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function VerificationQueueScreen(): ReactElement {
  return (
    <Screen>
      <Text>VerificationQueue</Text>
    </Screen>
  );
}
