import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function RequestWizardScreen(): ReactElement {
  return (
    <Screen>
      <Text>RequestWizard</Text>
    </Screen>
  );
}
