import type { ReactElement } from 'react';

import { Screen, Text } from '../../components/ui';

// PENDING: its owner replaces this body.
export function CatalogScreen(): ReactElement {
  return (
    <Screen>
      <Text>Catalog</Text>
    </Screen>
  );
}
