import {
  paths,
  Refusal,
  type Contract,
  type ContractOutput,
  type ParsedInput,
  type Role,
  type User,
} from '@bulbit/domain';
import type { CallableOptions } from 'firebase-functions/https';

import type { Dependencies } from './dependencies';

/** What the transport knows about a caller. */
export interface Caller {
  uid: string | null;
  ipAddress: string;
}

type Identity<Access> = Access extends readonly Role[]
  ? { user: User }
  : Access extends 'signed_in'
    ? { uid: string }
    : unknown;

export type CallContext<C extends Contract> = Dependencies & { ipAddress: string } & Identity<C['access']>;

export interface Callable {
  contract: Contract;
  /** Replaces the default memory and the number of concurrent calls on one instance. */
  resources?: Pick<CallableOptions, 'memory' | 'concurrency'>;
  invoke(dependencies: Dependencies, caller: Caller, data: unknown): Promise<unknown>;
}

/** Reads the profile on every call, because a token stays valid for an hour after its user is removed. */
async function authorizeCaller(
  contract: Contract,
  { database }: Dependencies,
  { uid }: Caller,
): Promise<object> {
  if (contract.access === 'public') return {};
  if (uid === null) throw new Refusal('unauthenticated');
  if (contract.access === 'signed_in') return { uid };

  const user = await database.find(paths.user(uid));
  if (!user) throw new Refusal('unauthenticated');
  if (!contract.access.includes(user.role)) throw new Refusal('forbidden');
  if (!contract.allowsRestrictedAccount) {
    if (user.deletion_requested_at !== null) throw new Refusal('account_deleting');
    if (user.suspended_at !== null) throw new Refusal('account_suspended');
  }
  return { user };
}

/** Defines a callable whose handler runs only for an allowed caller and a valid input. */
export function defineCallable<C extends Contract>(
  contract: C,
  handle: (input: ParsedInput<C>, context: CallContext<C>) => Promise<ContractOutput<C>>,
): Callable {
  return {
    contract,
    async invoke(dependencies, caller, data) {
      const identity = await authorizeCaller(contract, dependencies, caller);
      const parsed = contract.input.safeParse(data);
      if (!parsed.success) {
        throw new Refusal('invalid_input', { field: parsed.error.issues[0]?.path.join('.') ?? '' });
      }
      const context = { ...dependencies, ipAddress: caller.ipAddress, ...identity } as CallContext<C>;
      return handle(parsed.data as ParsedInput<C>, context);
    },
  };
}
