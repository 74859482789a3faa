import type { Area } from '../core/area';
import { requestCode } from './requestCode';
import { cancelSignUp, signUp } from './signUp';
import { deleteExpiredCodes } from './storedCode';
import { verifyCode } from './verifyCode';

export const authArea: Area = {
  callables: [requestCode, verifyCode, signUp, cancelSignUp],
  sweeps: [deleteExpiredCodes],
};
