import { bankAccountSchema, saveBankAccountContract, type BankAccount } from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast';
import { useCallable } from '../core/useCallable';
import { useDiscardPrompt, type DiscardPrompt } from '../core/useDiscardPrompt';

const EMPTY_ACCOUNT: BankAccount = { bank_code: '', account_no: '', holder_name: '' };

interface BankAccountForm {
  control: Control<BankAccount>;
  isPending: boolean;
  submit: () => void;
  discard: DiscardPrompt | null;
}

export function useBankAccountForm(account: BankAccount | null): BankAccountForm {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: account ?? EMPTY_ACCOUNT,
  });

  const discard = useDiscardPrompt(formState.isDirty, isSaved);
  const { run, isPending } = useCallable(saveBankAccountContract, {
    onSuccess: () => {
      showToast({ kind: 'success', text: t('payout.account.saved') });
      setIsSaved(true);
    },
  });

  return {
    control,
    isPending,
    submit: () => void handleSubmit(run)(),
    discard,
  };
}
