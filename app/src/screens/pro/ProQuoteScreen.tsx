import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function ProQuoteScreen(): ReactElement {
  return (
    <Screen>
      <Text>ProQuote</Text>
    </Screen>
  );
}
