import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { combineCodeSenders } from './auth/codeSender';
import { createSmsCodeSender } from './auth/smsCodeSender';
import { createSmtpCodeSender } from './auth/smtpCodeSender';
import { parseFunctionsConfig, SECRET_NAMES } from './config';
import { createDatabase } from './core/database';
import type { Dependencies } from './core/dependencies';
import { createFunctions } from './createFunctions';

function createDependencies(): Dependencies {
  const { settings, smtp, sms } = parseFunctionsConfig(process.env);
  const app = initializeApp();
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: { getTime: Date.now },
    settings,
    codeSender: combineCodeSenders({ email: createSmtpCodeSender(smtp), phone: createSmsCodeSender(sms) }),
    // A deployer passes the adapters of their payment and push vendors here.
    paymentGateway: null,
    pushSender: null,
  };
}

export default createFunctions(memoize(createDependencies), SECRET_NAMES);
