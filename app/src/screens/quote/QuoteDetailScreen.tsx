import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function QuoteDetailScreen(): ReactElement {
  return (
    <Screen>
      <Text>QuoteDetail</Text>
    </Screen>
  );
}
