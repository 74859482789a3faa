import { getSeoulDate, type Review } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, joinParts } from '../../lib/format';
import { Card, Column, Footnote, IconButton, Row, Text } from '../ui';
import { StarRow } from './Stars';

export function ReviewCard({ review, onReport }: { review: Review; onReport?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Row>
        <Column grow gap="xs">
          <StarRow stars={review.stars} />
          <Text variant="secondary" color="textSecondary">
            {joinParts([
              review.author_name || t('common.formerUser'),
              formatDate(getSeoulDate(review.created_at), 'full'),
            ])}
          </Text>
        </Column>
        {onReport && <IconButton icon="flag" variant="plain" label={t('review.report')} onPress={onReport} />}
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      {review.is_hidden && <Footnote icon="eye-off" text={t('review.hidden')} />}
    </Card>
  );
}
