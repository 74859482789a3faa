import type { Job } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { AdaptiveCell, AdaptiveRow, Amount, Card, IllustrationTile, ItemRow, Row, Text } from '../ui';

interface WorkCardProps {
  request: Job['request'];
  amountKrw: number;
  badge: ReactNode;
  /** A date or a deadline, beside the badge. */
  note: string | null;
  onPress: () => void;
}

/** A professional's job or quote in a list. The amount is on the last line, so the title has the full width. */
export function WorkCard({ request, amountKrw, badge, note, onPress }: WorkCardProps): ReactElement {
  const { t } = useTranslation();
  const { tasks, space_type, district } = request;
  return (
    <Card onPress={onPress}>
      <ItemRow
        leading={<IllustrationTile name={getTasksIllustration(tasks)} />}
        title={formatTasks(tasks)}
        description={joinParts([t(`common.space.${space_type}`), localizeText(district.short_name)])}
      />
      <AdaptiveRow>
        <AdaptiveCell>
          <Row wrap>
            {badge}
            {note && (
              <Text variant="secondary" color="textSecondary">
                {note}
              </Text>
            )}
          </Row>
        </AdaptiveCell>
        <Amount krw={amountKrw} size="small" />
      </AdaptiveRow>
    </Card>
  );
}
