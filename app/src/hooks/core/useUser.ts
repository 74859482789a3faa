import type { User } from '@bulbit/domain';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** Returns the signed-in user's live profile. Only screens behind sign-up may call it. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user with a profile');
  return user;
}

/** Returns the side whose wording the user reads. An operator reads the customer's. */
export function useParty(): 'customer' | 'pro' {
  return useUser().role === 'pro' ? 'pro' : 'customer';
}
