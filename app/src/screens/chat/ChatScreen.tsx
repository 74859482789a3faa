import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ChatScreen(): ReactElement {
  return (
    <Screen>
      <Text>Chat</Text>
    </Screen>
  );
}
