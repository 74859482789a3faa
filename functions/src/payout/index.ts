import type { Area } from '../core/area';
import { recordPayout } from './recordPayout';
import { saveBankAccount } from './saveBankAccount';

export const payoutArea: Area = { callables: [saveBankAccount, recordPayout] };
