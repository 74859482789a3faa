import type { z } from 'zod';

import type { Role } from '../account/types';

/** `public` needs no token, `signed_in` needs no profile yet, and a role list needs a profile. */
export type Access = 'public' | 'signed_in' | readonly Role[];

/** The agreement between the app and one callable function. */
export interface Contract<Schema extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  access: Access;
  input: Schema;
  /** Lets a suspended account, or one that awaits deletion, call the function. */
  allowsRestrictedAccount?: boolean;
  /** Carries the result type only; it has no runtime value. */
  output?: Output;
}

export type ContractInput<C extends Contract> = z.input<C['input']>;
export type ParsedInput<C extends Contract> = z.output<C['input']>;
export type ContractOutput<C extends Contract> = Required<C>['output'];

/** The first call fixes the result type, and the second infers the input schema. */
export function defineContract<Output = null>() {
  return <Schema extends z.ZodType>(
    contract: Omit<Contract<Schema, Output>, 'output'>,
  ): Contract<Schema, Output> => contract;
}
