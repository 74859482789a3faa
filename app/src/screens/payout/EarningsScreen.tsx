import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationButton } from '../../components/notification/NotificationButton';
import { EarningsOverview } from '../../components/payout/EarningsOverview';
import { PayoutCard } from '../../components/payout/PayoutCard';
import { PayoutSheet } from '../../components/payout/PayoutSheet';
import { EmptyState, PagedList, ResourceView, Screen, SectionTitle, TabHeader } from '../../components/ui';
import { combineResources, getData } from '../../hooks/core/resource';
import { useUser } from '../../hooks/core/useUser';
import { useBankAccount, useEarnings, useOwnPayouts } from '../../hooks/payout/usePayouts';

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = combineResources({ earnings: useEarnings(), account: useBankAccount(useUser().id) });
  const payouts = useOwnPayouts();
  const [openPayoutId, setOpenPayoutId] = useState<string | null>(null);
  const openPayout = getData(payouts)?.find(({ id }) => id === openPayoutId);
  const header = (
    <TabHeader title={t('common.tabs.Earnings')}>
      <NotificationButton />
    </TabHeader>
  );

  if (overview.status !== 'ready') {
    return (
      <Screen header={header}>
        <ResourceView resource={overview} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        resource={payouts}
        header={
          <>
            <EarningsOverview {...overview.data} />
            <SectionTitle title={t('payout.earnings.jobs')} />
          </>
        }
        renderItem={(payout) => <PayoutCard payout={payout} onPress={() => setOpenPayoutId(payout.id)} />}
        empty={
          <EmptyState
            illustration="empty_earnings"
            title={t('payout.earnings.empty.title')}
            body={t('payout.earnings.empty.body')}
            action={{
              label: t('job.work.findRequests'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
      {openPayout && <PayoutSheet payout={openPayout} onClose={() => setOpenPayoutId(null)} />}
    </Screen>
  );
}
