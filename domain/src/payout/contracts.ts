import { z } from 'zod';

import { defineContract, documentIdSchema, nameSchema } from '../core';
import { parseAccountNumber } from './accountNumber';
import { findBank } from './banks';

const ACCOUNT_TEXT_LENGTH = 100;

export const bankAccountSchema = z.object({
  bank_code: z.string().refine((code) => findBank(code) !== null),
  account_no: z.string().max(ACCOUNT_TEXT_LENGTH).transform(parseAccountNumber).pipe(z.string()),
  holder_name: nameSchema,
});

export const saveBankAccountContract = defineContract()({
  name: 'saveBankAccount',
  access: ['pro'],
  input: bankAccountSchema,
});

export const recordPayoutContract = defineContract()({
  name: 'recordPayout',
  access: ['operator'],
  input: z.object({
    payout_id: documentIdSchema,
    /** The account that the operator saw. The professional can have saved another one since the transfer. */
    account: bankAccountSchema.nullish(),
  }),
});
