import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function FeedScreen(): ReactElement {
  return (
    <Screen>
      <Text>Feed</Text>
    </Screen>
  );
}
