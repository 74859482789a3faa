import {
  collections,
  EMPTY_EARNINGS,
  getEarningsPath,
  paths,
  type BankAccount,
  type Earnings,
  type Payout,
} from '@bulbit/domain';

import { mapResource, type PagedResource, type Resource } from '../core/resource';
import { useLiveDocument, useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export function useEarnings(): Resource<Earnings> {
  return mapResource(
    useLiveDocument(getEarningsPath(useUser().id)),
    (earnings) => earnings ?? EMPTY_EARNINGS,
  );
}

export function useOwnPayouts(): PagedResource<Payout> {
  return useLiveList({
    collection: collections.payouts,
    where: [['pro_id', '==', useUser().id]],
    orderBy: [['created_at', 'desc']],
  });
}

export type TransferStatus = 'eligible' | 'paid';

export function useTransfers(status: TransferStatus): PagedResource<Payout> {
  return useLiveList({
    collection: collections.payouts,
    where: [['status', '==', status]],
    orderBy: [status === 'eligible' ? ['eligible_at', 'asc'] : ['paid_at', 'desc']],
  });
}

export function useBankAccount(proId: string): Resource<BankAccount | null> {
  return useLiveDocument(paths.bankAccount(proId));
}
