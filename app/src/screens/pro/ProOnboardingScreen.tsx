import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ProOnboardingScreen(): ReactElement {
  return (
    <Screen>
      <Text>ProOnboarding</Text>
    </Screen>
  );
}
