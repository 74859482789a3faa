import type { BankAccount, Earnings } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKrw } from '../../lib/format';
import { formatMaskedAccount } from '../../lib/payout/bankName';
import { Button, CountingAmount, HeroCard, HeroCardFooter, ListGroup, ListRow, Notice, Text } from '../ui';
import { EarningsChart } from './EarningsChart';

export function EarningsOverview({
  earnings,
  account,
}: {
  earnings: Earnings;
  account: BankAccount | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { held, eligible, paid } = earnings.net_krw_by_status;
  const openAccount = (): void => navigation.navigate('BankAccount');
  return (
    <>
      <HeroCard>
        <Text variant="secondary" color="textSecondary">
          {t('payout.earnings.onItsWay')}
        </Text>
        <CountingAmount krw={eligible} size="large" />
        <HeroCardFooter
          note={t('payout.earnings.paid', { amount: formatKrw(paid) })}
          highlight={held > 0 ? t('payout.earnings.held', { amount: formatKrw(held) }) : null}
        />
      </HeroCard>
      {!account && (
        <Notice tone="warning" icon="credit-card" text={t('payout.account.missing')}>
          <Button size="small" label={t('payout.account.add')} onPress={openAccount} />
        </Notice>
      )}
      {Object.keys(earnings.months).length > 0 && <EarningsChart earnings={earnings} />}
      {account && (
        <ListGroup>
          <ListRow
            icon="credit-card"
            title={t('payout.account.title')}
            description={formatMaskedAccount(account)}
            onPress={openAccount}
          />
        </ListGroup>
      )}
    </>
  );
}
