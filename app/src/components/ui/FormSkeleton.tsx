import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';

import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Column } from './Stack';

const FIELD_COUNT = 3;

/** Stands in for a `Question` and its fields. */
export function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="md" style={{ paddingVertical: SPACE.md }}>
        <SkeletonBlock width="70%" height={32} />
        <SkeletonBlock width="85%" height={18} />
      </Column>
      {range(FIELD_COUNT).map((index) => (
        <SkeletonBlock key={index} height={BUTTON_HEIGHT} radius="tile" />
      ))}
    </Skeleton>
  );
}
