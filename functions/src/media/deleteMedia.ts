import type { MediaKey } from '@bulbit/domain';
import type { Dependencies } from '../core/dependencies';

// PENDING: its owner replaces this body.
export async function deleteMedia(dependencies: Dependencies, keys: MediaKey[]): Promise<void> {}

export async function deleteUserMedia(dependencies: Dependencies, userId: string): Promise<void> {}
