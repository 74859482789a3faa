import type { ReactElement } from 'react';

import { SPACE } from '../../constants/layout';
import { Divider } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The last line of a `HeroCard`: a note, and a deadline or an amount in the brand color. */
export function HeroCardFooter({
  note,
  highlight,
}: {
  note: string;
  highlight?: string | null;
}): ReactElement {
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
