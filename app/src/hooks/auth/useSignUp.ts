import { cancelSignUpContract, POLICY_VERSION, signUpContract, type SignUpRole } from '@bulbit/domain';

import { getLanguage } from '../../lib/i18n';
import { useAction, type Action } from '../core/useCallable';
import { useServices } from '../core/useServices';

/** Run it only after every consent is given. The new profile then replaces the sign-up screen. */
export function useSignUp(): Action<{ role: SignUpRole; name: string }> {
  const { backend } = useServices();
  return useAction(({ role, name }) =>
    backend.call(signUpContract, {
      role,
      display_name: name,
      language: getLanguage(),
      policy_version: POLICY_VERSION,
      agrees_to_terms: true,
      agrees_to_privacy: true,
      is_14_or_older: true,
    }),
  );
}

export function useCancelSignUp(): Action<void> {
  const { backend } = useServices();
  return useAction(async () => {
    // Leaving must work offline too. The Auth user then stays until the next sign-in reuses it.
    await backend.call(cancelSignUpContract, {}).catch(() => {});
    await backend.signOut();
  });
}
