import { FUNCTIONS_REGION, Refusal } from '@bulbit/domain';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulators/settings';
import { createControls, type Controls } from './controls';
import { createDevEnvironment } from './environment';

const environment = createDevEnvironment(initializeApp({ projectId: PROJECT_ID }), {
  onCode: ({ contact, code }) => console.log(`Sign-in code for ${contact.value}: ${code}`),
});
const controls = createControls(environment);

const previewOrigins = [LOOPBACK_HOST, 'localhost'].map((host) => `http://${host}:${PORTS.preview}`);

const control = onRequest({ region: FUNCTIONS_REGION, cors: previewOrigins }, async (request, response) => {
  const { method, parameters } = request.body as { method: keyof Controls; parameters: unknown[] };
  try {
    response.json({ result: await Reflect.apply(controls[method], controls, parameters) });
  } catch (error) {
    const refusal = error instanceof Refusal ? { reason: error.reason, details: error.details } : undefined;
    response.json({ error: error instanceof Error ? error.stack : String(error), refusal });
  }
});

const checkout = onRequest({ region: FUNCTIONS_REGION }, (request, response) =>
  environment.fakeGateway.handleCheckout(request, response, environment.dependencies),
);

export default { ...createFunctions(() => environment.dependencies), control, checkout };
