import { bankAccountSchema, saveBankAccountContract, type BankAccount } from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../core/useCallable';
import { useLeaveWithToast } from '../core/useLeaveWithToast';

const EMPTY_ACCOUNT: BankAccount = { bank_code: '', account_no: '', holder_name: '' };

interface BankAccountForm {
  control: Control<BankAccount>;
  isPending: boolean;
  submit: () => void;
  /** Set while the user is asked whether to leave unsaved changes. */
  discard: { confirm: () => void; cancel: () => void } | null;
}

export function useBankAccountForm(account: BankAccount | null): BankAccountForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveWithToast = useLeaveWithToast();
  const isSaved = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: account ?? EMPTY_ACCOUNT,
  });

  usePreventRemove(formState.isDirty, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );
  const { run, isPending } = useCallable(saveBankAccountContract, {
    onSuccess: () => {
      isSaved.current = true;
      leaveWithToast(t('payout.account.saved'));
    },
  });

  return {
    control,
    isPending,
    submit: () => void handleSubmit(run)(),
    discard: heldAction && {
      confirm: () => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      },
      cancel: () => setHeldAction(null),
    },
  };
}
