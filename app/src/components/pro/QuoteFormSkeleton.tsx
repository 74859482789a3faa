import { QUOTE_COST_FIELDS } from '@bulbit/domain';
import type { ReactElement } from 'react';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '../ui';

export function QuoteFormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={82} radius="card" />
      <Card gap="xl">
        <SkeletonBlock width="45%" height={20} />
        <Row>
          {QUOTE_COST_FIELDS.map((field) => (
            <Column key={field} grow gap="sm">
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock height={52} radius="tile" />
            </Column>
          ))}
        </Row>
      </Card>
      <SkeletonBlock height={78} radius="card" />
    </Skeleton>
  );
}
