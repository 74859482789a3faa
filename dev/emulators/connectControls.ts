import { Refusal } from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { getFunctionsUrl } from './settings';

interface ControlReply {
  result?: unknown;
  error?: string;
  refusal?: Pick<Refusal, 'reason' | 'details'>;
}

/** Returns the controls of the running Functions emulator. */
export function connectControls(functionsUrl = getFunctionsUrl()): Controls {
  async function callControl(method: string, parameters: unknown[]): Promise<unknown> {
    const response = await fetch(`${functionsUrl}/control`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      // A contract travels as its name alone.
      body: JSON.stringify({
        method,
        parameters:
          method === 'call'
            ? [parameters[0], { name: (parameters[1] as { name: string }).name }, parameters[2]]
            : parameters,
      }),
    });
    if (!response.ok)
      throw new Error(`Control ${method} failed with status=${response.status}: ${await response.text()}`);
    const { result, error, refusal } = (await response.json()) as ControlReply;
    if (refusal) throw new Refusal(refusal.reason, refusal.details);
    if (error) throw new Error(`Control ${method} failed: ${error}`);
    return result;
  }

  return new Proxy({} as Controls, {
    // Without `then`, the proxy is not mistaken for a promise.
    get: (_target, method) =>
      typeof method === 'string' && method !== 'then'
        ? (...parameters: unknown[]) => callControl(method, parameters)
        : undefined,
  });
}
