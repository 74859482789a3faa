import type { z } from 'zod';

import type { Role } from '../account/types';

/** `public` needs no token, `signed_in` needs no profile yet, and a role list needs a profile. */
export type Access = 'public' | 'signed_in' | readonly Role[];

/** The agreement between the app and one callable function. */
export interface Contract<Schema extends z.ZodType = z.ZodType, Output = unknown, A extends Access = Access> {
  name: string;
  access: A;
  input: Schema;
  /** Lets a suspended account, or one that awaits deletion, call the function. */
  allowsRestrictedAccount?: boolean;
  /** How long the app waits for the reply, when the default is too short. */
  timeoutMs?: number;
  /** Carries the result type only; it has no runtime value. */
  output?: Output;
}

export type ContractInput<C extends Contract> = z.input<C['input']>;
export type ParsedInput<C extends Contract> = z.output<C['input']>;
export type ContractOutput<C extends Contract> = Required<C>['output'];

/** The first call fixes the result type, and the second infers the input schema. */
export function defineContract<Output = null>() {
  return <Schema extends z.ZodType, const A extends Access>(
    contract: Omit<Contract<Schema, Output, A>, 'output'>,
  ): Contract<Schema, Output, A> => contract;
}
