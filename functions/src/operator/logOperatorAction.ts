import { randomUUID } from 'node:crypto';

import { paths, type OperatorActionKind, type User } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

export function logOperatorAction(
  transaction: Transaction,
  operator: User,
  action: { kind: OperatorActionKind; targetId: string; reason?: string | null },
): void {
  const id = randomUUID();
  transaction.set(paths.operatorAction(id), {
    id,
    actor_id: operator.id,
    actor_name: operator.display_name,
    kind: action.kind,
    target_id: action.targetId,
    reason: action.reason ?? null,
    created_at: transaction.now,
  });
}
