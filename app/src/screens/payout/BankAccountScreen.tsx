import { ACCOUNT_NUMBER_LENGTH, LIMITS, type BankAccount } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BankField } from '../../components/payout/BankField';
import {
  Button,
  Column,
  DiscardSheet,
  Footer,
  Footnote,
  FormField,
  FormSkeleton,
  Header,
  Question,
  ResourceView,
  Screen,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import { useBankAccountForm } from '../../hooks/payout/useBankAccountForm';
import { useBankAccount } from '../../hooks/payout/usePayouts';

function BankAccountForm({ account }: { account: BankAccount | null }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, isPending, submit, discard } = useBankAccountForm(account);
  const footer = (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <Button
        label={t('common.save')}
        endIcon="check"
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={submit}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('payout.account.title')} />} footer={footer}>
      <Question title={t('payout.account.question')} description={t('payout.account.description')}>
        <Column gap="xl">
          <Controller
            control={control}
            name="bank_code"
            render={({ field, fieldState }) => (
              <BankField bankCode={field.value} onChange={field.onChange} isInvalid={fieldState.invalid} />
            )}
          />
          <FormField
            control={control}
            name="account_no"
            label={t('payout.account.number')}
            hint={t('payout.account.numberHint')}
            inputMode="numeric"
            autoComplete="off"
            invalidMessage={t('payout.account.numberInvalid', ACCOUNT_NUMBER_LENGTH)}
          />
          <FormField
            control={control}
            name="holder_name"
            label={t('payout.account.holder')}
            autoComplete="name"
            lengthLimit={LIMITS.nameLength}
            invalidMessage={t('payout.account.holderMissing')}
          />
          <Footnote icon="lock" text={t('payout.account.privacy')} />
        </Column>
      </Question>
      {discard && <DiscardSheet onConfirm={discard.confirm} onClose={discard.cancel} />}
    </Screen>
  );
}

export function BankAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useBankAccount(useUser().id);
  if (account.status === 'ready') return <BankAccountForm account={account.data} />;
  return (
    <Screen header={<Header title={t('payout.account.title')} />}>
      <ResourceView resource={account} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
