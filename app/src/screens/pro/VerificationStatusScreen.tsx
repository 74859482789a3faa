import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function VerificationStatusScreen(): ReactElement {
  return (
    <Screen>
      <Text>VerificationStatus</Text>
    </Screen>
  );
}
