import { FUNCTIONS_REGION, Refusal } from '@bulbit/domain';
import { HttpsError, onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { CALLABLES, ENDPOINTS, SWEEPS } from './areas';
import type { Caller } from './core/callable';
import type { Dependencies } from './core/dependencies';

const SWEEP_TIMEOUT_SECONDS = 540;

/** Google's front end appends the peer address to X-Forwarded-For; a client can forge the earlier entries. */
function getCaller({ auth, rawRequest }: CallableRequest): Caller {
  const peerAddress = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { uid: auth?.uid ?? null, ipAddress: peerAddress ?? rawRequest.socket.remoteAddress ?? '' };
}

function throwHttpsError(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  throw new HttpsError('failed-precondition', error.message, {
    reason: error.reason,
    details: error.details,
  });
}

/**
 * Returns the deployable functions by name. `getDependencies` is called at run time only, because secrets
 * are not available while the Firebase CLI inspects the bundle.
 */
export function createFunctions(
  getDependencies: () => Dependencies,
  secrets: string[] = [],
): Record<string, unknown> {
  const options = { region: FUNCTIONS_REGION, memory: '512MiB', secrets } as const;
  const functions: Record<string, unknown> = {};

  for (const { contract, resources, invoke } of CALLABLES) {
    functions[contract.name] = onCall({ ...options, ...resources }, (request) =>
      invoke(getDependencies(), getCaller(request), request.data).catch(throwHttpsError),
    );
  }
  for (const { name, handle } of ENDPOINTS) {
    functions[name] = onRequest(options, (request, response) => handle(request, response, getDependencies()));
  }
  for (const { name, intervalMinutes, run } of SWEEPS) {
    const schedule = { schedule: `every ${intervalMinutes} minutes`, timeZone: 'Asia/Seoul' };
    functions[name] = onSchedule(
      { ...options, ...schedule, timeoutSeconds: SWEEP_TIMEOUT_SECONDS },
      async () => {
        await run(getDependencies());
      },
    );
  }
  return functions;
}
