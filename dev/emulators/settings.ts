import { FUNCTIONS_REGION } from '@bulbit/domain';
import { mapValues } from 'es-toolkit';

export const PROJECT_ID = 'demo-bulbit';
export const LOOPBACK_HOST = '127.0.0.1';

export const BASE_PORTS = {
  auth: 9100,
  firestore: 9101,
  functions: 9102,
  phone: 9103,
  preview: 9104,
  firestoreWebSocket: 9105,
  hub: 9106,
  logging: 9107,
  eventarc: 9108,
  tasks: 9109,
  debugger: 9110,
};

export type Ports = typeof BASE_PORTS;

export function getPorts(offset: number): Ports {
  return mapValues(BASE_PORTS, (port) => port + offset);
}

/** BULBIT_PORT_OFFSET moves every port, so that several emulator suites can run at once. */
export const PORTS = getPorts(Number(process.env.BULBIT_PORT_OFFSET ?? 0));

export function getFunctionsUrl(host = LOOPBACK_HOST, ports = PORTS): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Points the Admin SDK and the Firebase CLI at the emulators, and keeps both from probing other hosts. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};
