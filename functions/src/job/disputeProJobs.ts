import type { Dependencies } from '../core/dependencies';

// PENDING: its owner replaces this body.
export async function disputeProJobs(dependencies: Dependencies, proId: string): Promise<void> {}
