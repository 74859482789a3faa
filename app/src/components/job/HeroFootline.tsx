import type { ReactElement } from 'react';

import { SPACE } from '../../constants/layout';
import { Column, Divider, Row, Text } from '../ui';

/** The last line of a `HeroCard`: a note, and a deadline or an amount in the brand colour. */
export function HeroFootline({ note, highlight }: { note: string; highlight?: string | null }): ReactElement {
  return (
    <Column gap="md" style={{ paddingTop: SPACE.xs }}>
      <Divider />
      <Row wrap justify="space-between" gap="xs" style={{ columnGap: SPACE.md }}>
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
        {highlight && (
          <Text variant="secondaryStrong" color="brand">
            {highlight}
          </Text>
        )}
      </Row>
    </Column>
  );
}
