import { getSeoulDate, type WorkRequest } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { useRequestProgress } from '../../../hooks/request/useRequestProgress';
import { formatDate, formatDateTime, joinParts } from '../../../lib/format';
import { STAGE_TONES } from '../../../lib/request/progress';
import { formatTasks, getTasksIllustration } from '../../../lib/request/summary';
import {
  AdaptiveCell,
  AdaptiveRow,
  Amount,
  Badge,
  Card,
  Divider,
  Icon,
  IllustrationTile,
  ItemRow,
  Row,
  Text,
  Touchable,
} from '../../ui';

function LowestPrice({ krw }: { krw: number }): ReactElement {
  const { t } = useTranslation();
  const renderAffix = (text: string): ReactElement | null =>
    text === '' ? null : (
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
    );
  return (
    <Row wrap gap="xs" align="baseline">
      {renderAffix(t('request.home.pricePrefix'))}
      <Amount krw={krw} size="small" />
      {renderAffix(t('request.home.priceSuffix'))}
    </Row>
  );
}

/** A request with its status and, under it, the next thing to do. */
export function RequestCard({ request }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, action, timeLeft, job, openAction } = useRequestProgress(request);
  const date = job?.visit_at
    ? formatDateTime(job.visit_at)
    : formatDate(getSeoulDate(request.created_at), 'short');

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
        style={styles.head}
      >
        <ItemRow
          leading={<IllustrationTile name={getTasksIllustration(request.tasks)} />}
          title={formatTasks(request.tasks)}
          description={joinParts([
            request.acceptance?.pro_name || t(`common.space.${request.space_type}`),
            timeLeft ?? date,
          ])}
          trailing={
            <Badge
              tone={STAGE_TONES[stage]}
              label={t(`request.status.${stage}`, { count: request.quote_count })}
            />
          }
        />
      </Touchable>
      {action && (
        <>
          <Divider />
          <Touchable onPress={() => openAction(action)}>
            <Row style={styles.action}>
              <AdaptiveRow grow gap="xxs">
                <AdaptiveCell>
                  <Text variant="secondaryStrong">{t(`request.action.${action}`)}</Text>
                </AdaptiveCell>
                {action === 'compare' && request.lowest_quote_krw !== null && (
                  <LowestPrice krw={request.lowest_quote_krw} />
                )}
              </AdaptiveRow>
              <Icon name="chevron-right" size={18} />
            </Row>
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  head: { paddingVertical: SPACE.lg },
  action: { minHeight: TOUCH_TARGET + SPACE.sm, paddingVertical: SPACE.sm },
});
