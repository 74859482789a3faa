import type { Job, JobAction } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import type { JobCommands } from '../../hooks/job/useJobCommands';
import { formatKrw } from '../../lib/format';
import { formatTasks } from '../../lib/request/summary';
import { ConfirmSheet, ListGroup, ListRow, ReasonSheet, Sheet } from '../ui';

const CANCEL_REASONS = ['schedule', 'unneeded', 'unreachable'] as const;

interface JobSheetsProps {
  job: Job;
  actions: JobAction[];
  commands: JobCommands;
}

function JobMenu({ job, actions, commands }: JobSheetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isCustomer = useUser().role === 'customer';
  const closeAndRun = (openScreen: () => void) => (): void => {
    commands.closeSheet();
    openScreen();
  };

  return (
    <Sheet title={formatTasks(job.request.tasks)} onClose={commands.closeSheet}>
      <ListGroup>
        <ListRow
          icon="message-circle"
          title={t('job.action.chat')}
          onPress={closeAndRun(commands.openChat)}
        />
        {isCustomer && (
          <ListRow
            icon="user"
            title={t('job.action.viewProfile')}
            onPress={closeAndRun(() => navigation.navigate('ProProfile', { proId: job.pro_id }))}
          />
        )}
        {isCustomer && (
          <ListRow
            icon="file-text"
            title={t('job.action.viewRequest')}
            onPress={closeAndRun(() => navigation.navigate('RequestDetail', { requestId: job.request_id }))}
          />
        )}
        {actions.includes('cancel') && (
          <ListRow
            isDestructive
            icon="x-circle"
            title={t('job.action.cancel')}
            description={isOnline ? undefined : t('common.offline.action')}
            onPress={isOnline ? () => commands.openSheet('cancel') : undefined}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

export function JobSheets(props: JobSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { job, commands } = props;
  const customerRefundKind = job.order_id === null ? 'customer' : 'customerWithMaterials';
  const refundKind = useUser().role === 'pro' ? 'pro' : customerRefundKind;
  const { sheet } = commands;
  const sheetProps = { isLoading: commands.isPending, onClose: commands.closeSheet };

  switch (sheet) {
    case null:
      return null;
    case 'menu':
      return <JobMenu {...props} />;
    case 'start':
    case 'approve':
      return (
        <ConfirmSheet
          {...sheetProps}
          title={t(`job.${sheet}.title`)}
          description={t(`job.${sheet}.description`)}
          confirmLabel={t(`job.${sheet}.confirm`)}
          onConfirm={commands[sheet]}
        />
      );
    case 'cancel':
      return (
        <ReasonSheet
          {...sheetProps}
          isDestructive
          title={t('job.cancel.title')}
          description={t(`job.cancel.${refundKind}`, { amount: formatKrw(job.quote_krw) })}
          suggestions={CANCEL_REASONS.map((reason) => t(`job.cancel.suggestion.${reason}`))}
          reasonLabel={t('job.cancel.reason')}
          confirmLabel={t('job.cancel.confirm')}
          onConfirm={commands.cancel}
        />
      );
  }
}
