import type { ChatParty } from '@bulbit/domain';

import { useUser } from '../core/useUser';

/** Returns the signed-in user's side in their threads. An operator has none. */
export function useChatParty(): ChatParty | null {
  const { role } = useUser();
  return role === 'operator' ? null : role;
}
