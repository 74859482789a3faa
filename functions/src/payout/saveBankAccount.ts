import { paths, saveBankAccountContract } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';

export const saveBankAccount = defineCallable(saveBankAccountContract, (account, context) =>
  runTransaction(context, (transaction) => {
    transaction.set(paths.bankAccount(context.user.id), account);
    return null;
  }),
);
