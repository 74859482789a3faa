import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function SignUpScreen(): ReactElement {
  return (
    <Screen>
      <Text>SignUp</Text>
    </Screen>
  );
}
