import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { CodeMessage } from '../../functions/src/auth/codeSender';
import { createDatabase } from '../../functions/src/core/database';
import type { Dependencies } from '../../functions/src/core/dependencies';
import { assertIndexed } from '../emulators/indexCheck';
import { getFunctionsUrl } from '../emulators/settings';
import { createFakeClock, type FakeClock } from '../fakes/clock';
import { createFakeCodeSender, type FakeCodeSender } from '../fakes/codeSender';
import { createFakeGateway, type FakeGateway } from '../fakes/gateway';
import { createFakePushSender, type FakePushSender } from '../fakes/pushSender';

/** The functions' dependencies on the emulators, with the fakes behind them. */
export interface DevEnvironment {
  projectId: string;
  dependencies: Dependencies;
  clock: FakeClock;
  codeSender: FakeCodeSender;
  pushSender: FakePushSender;
  fakeGateway: FakeGateway;
  /** The documents that the functions have read, as Firestore bills them. */
  usage: { readCount: number };
}

interface EnvironmentOptions {
  onCode?: (message: CodeMessage) => void;
}

export function createDevEnvironment(
  app: App,
  { onCode = () => {} }: EnvironmentOptions = {},
): DevEnvironment {
  const functionsUrl = getFunctionsUrl(process.env.PUBLIC_HOST);
  const clock = createFakeClock();
  const codeSender = createFakeCodeSender(onCode);
  const pushSender = createFakePushSender();
  const fakeGateway = createFakeGateway(`${functionsUrl}/checkout`, clock);
  const usage = { readCount: 0 };

  const dependencies: Dependencies = {
    database: createDatabase(getFirestore(app), (source, documentCount) => {
      usage.readCount += documentCount;
      if (typeof source !== 'string') assertIndexed(source);
    }),
    auth: getAuth(app),
    clock,
    settings: {
      codeSecret: 'dev-code-secret',
      mediaSecret: 'dev-media-secret',
      functionsUrl,
      platformFeePercent: 10,
    },
    codeSender,
    paymentGateway: fakeGateway.gateway,
    pushSender,
  };
  return {
    projectId: String(app.options.projectId),
    dependencies,
    clock,
    codeSender,
    pushSender,
    fakeGateway,
    usage,
  };
}
