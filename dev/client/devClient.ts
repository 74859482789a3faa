import type { Persistence } from 'firebase/auth';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '../../app/src/services/core/backend';
import type { BusinessDetails } from '../../app/src/services/core/config';
import { watchDeviceConnection } from '../../app/src/services/core/connection';
import { createFirebaseBackend, type FirebaseClients } from '../../app/src/services/core/firebaseBackend';
import { createFirebaseClients } from '../../app/src/services/core/firebaseClients';
import type { Services } from '../../app/src/services/types';
import { connectControls } from '../emulators/connectControls';
import { assertIndexed } from '../emulators/indexCheck';
import { getFunctionsUrl, PROJECT_ID, type Ports } from '../emulators/settings';
import { createFakeClock } from '../fakes/clock';
import type { Controls } from '../functions/controls';
import { createNetworkFaults, type NetworkMode } from './networkFaults';

const SAMPLE_BUSINESS: BusinessDetails = {
  name: '불빛 (개발용)',
  representative: '홍길동',
  registrationNo: '000-00-00000',
  mailOrderNo: '0000-서울마포-0000',
  address: '서울특별시 마포구',
  supportPhone: '02-000-0000',
  supportEmail: 'help@bulbit.example',
};

/** The app's connection to the emulators, for the dev entries and the screen tests. */
export interface DevClient {
  services: Pick<Services, 'backend' | 'business' | 'clock' | 'watchConnection'>;
  firebase: FirebaseClients;
  controls: Controls;
  setNetworkMode(mode: NetworkMode): Promise<void>;
  /** Sets the app's clock to the functions' clock, which the controls can move. */
  syncClock(): Promise<void>;
  signInAs(userId: string): Promise<void>;
}

function requireIndexes(backend: Backend): Backend {
  return {
    ...backend,
    watchQuery(query, listener) {
      assertIndexed(query);
      return backend.watchQuery(query, listener);
    },
    listDocuments(query) {
      assertIndexed(query);
      return backend.listDocuments(query);
    },
  };
}

export function createDevClient(host: string, ports: Ports, persistence?: Persistence): DevClient {
  const firebase = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'demo-key' }, persistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  const controls = connectControls(getFunctionsUrl(host, ports));
  const clock = createFakeClock();
  const { backend, watchConnection, setMode } = createNetworkFaults(
    requireIndexes(createFirebaseBackend(firebase)),
    firebase.firestore,
    watchDeviceConnection,
  );

  return {
    services: { backend, business: SAMPLE_BUSINESS, clock, watchConnection },
    firebase,
    controls,
    setNetworkMode: setMode,
    syncClock: async () => clock.setTime(await controls.getTime()),
    signInAs: async (userId) => backend.signIn(await controls.createSignInToken(userId)),
  };
}
