import type { Payout } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeText } from '../../lib/i18n';
import { formatTasks } from '../../lib/request/summary';
import { Button, Sheet } from '../ui';
import { PayoutBreakdown } from './PayoutBreakdown';

export function PayoutSheet({ payout, onClose }: { payout: Payout; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function openJob(): void {
    onClose();
    navigation.navigate('JobDetail', { jobId: payout.id });
  }
  return (
    <Sheet
      title={formatTasks(payout.request.tasks)}
      description={localizeText(payout.request.district.name)}
      onClose={onClose}
    >
      <PayoutBreakdown payout={payout} />
      <Button variant="outline" label={t('job.action.viewJob')} onPress={openJob} />
    </Sheet>
  );
}
