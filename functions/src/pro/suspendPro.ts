import type { User } from '@bulbit/domain';
import type { Dependencies } from '../core/dependencies';

// PENDING: its owner replaces this body.
/** Suspends a professional, with every consequence, and logs the action. */
export async function suspendPro(
  dependencies: Dependencies,
  action: { operator: User; proId: string; reason: string },
): Promise<void> {}
