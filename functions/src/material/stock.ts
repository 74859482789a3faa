import type { MaterialLine } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Refuses with `material_unavailable` and the details `material_id`, `name_ko`, `name_en`. */
export async function reserveStock(transaction: Transaction, lines: MaterialLine[]): Promise<void> {}

export async function releaseStock(transaction: Transaction, lines: MaterialLine[]): Promise<void> {}
