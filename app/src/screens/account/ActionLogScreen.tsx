import type { OperatorAction, OperatorActionKind } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  Header,
  Icon,
  IconTile,
  ItemRow,
  PagedList,
  Row,
  Screen,
  Text,
  type IconName,
} from '../../components/ui';
import type { Tone } from '../../constants/colors';
import { useActionTargetLink } from '../../hooks/account/useActionTargetLink';
import { useOperatorActions } from '../../hooks/account/useOperatorQueues';
import { formatDateTime, joinParts } from '../../lib/format';

const TILES: Record<OperatorActionKind, { name: IconName; tone?: Tone }> = {
  approve_pro: { name: 'user-check', tone: 'success' },
  reject_pro: { name: 'user-x', tone: 'warning' },
  suspend_pro: { name: 'slash', tone: 'danger' },
  restore_pro: { name: 'unlock', tone: 'success' },
  suspend_user: { name: 'slash', tone: 'danger' },
  restore_user: { name: 'unlock', tone: 'success' },
  complete_dispute: { name: 'check-circle', tone: 'success' },
  refund_dispute: { name: 'rotate-ccw', tone: 'warning' },
  record_payout: { name: 'credit-card' },
  retry_refund: { name: 'refresh-cw' },
  save_material: { name: 'edit-2' },
  adjust_stock: { name: 'package' },
  ship_order: { name: 'truck' },
  deliver_order: { name: 'home' },
  cancel_order: { name: 'x-circle', tone: 'warning' },
  hide_content: { name: 'eye-off', tone: 'warning' },
  dismiss_report: { name: 'flag' },
};

function ActionCard({ action }: { action: OperatorAction }): ReactElement {
  const { t } = useTranslation();
  const openTarget = useActionTargetLink(action);
  return (
    <Card onPress={openTarget ?? undefined}>
      <Row>
        <Column grow>
          <ItemRow
            leading={<IconTile {...TILES[action.kind]} size={44} />}
            title={t(`account.actionLog.kinds.${action.kind}`)}
            description={joinParts([action.actor_name, formatDateTime(action.created_at, 'full')])}
          />
        </Column>
        {openTarget && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
      {action.reason && <Text variant="secondary">{action.reason}</Text>}
      {!openTarget && (
        <Text selectable variant="caption" color="textSecondary">
          {t('account.actionLog.target', { id: action.target_id })}
        </Text>
      )}
    </Card>
  );
}

export function ActionLogScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useOperatorActions();
  return (
    <Screen isScrollable={false} header={<Header title={t('account.actionLog.title')} />}>
      <PagedList
        resource={actions}
        renderItem={(action) => <ActionCard action={action} />}
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t('account.actionLog.emptyTitle')}
            body={t('account.actionLog.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
