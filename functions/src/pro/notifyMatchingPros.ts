import type { WorkRequest } from '@bulbit/domain';
import type { Dependencies } from '../core/dependencies';

// PENDING: its owner replaces this body.
export async function notifyMatchingPros(dependencies: Dependencies, request: WorkRequest): Promise<void> {}
