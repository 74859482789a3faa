import { randomUUID } from 'node:crypto';

import {
  paths,
  submitRequestContract,
  type SubmitRequestInput,
  type User,
  type WorkRequest,
} from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { SAMPLE_ADDRESS } from './location';

/** Submits three lights and a leakage check for an apartment at `SAMPLE_ADDRESS`. */
export async function submitSampleRequest(
  controls: Controls,
  customer: Pick<User, 'id'>,
  inputOverrides: Partial<SubmitRequestInput> = {},
): Promise<WorkRequest> {
  const { request_id } = await controls.call(customer, submitRequestContract, {
    request_id: randomUUID(),
    space_type: 'apartment',
    tasks: [
      { category: 'lighting', quantity: 3, detail_codes: ['replace_fixture'] },
      { category: 'leakage_check', quantity: 1, detail_codes: ['trips_sometimes'] },
    ],
    symptom_codes: [],
    photo_keys: [],
    address: SAMPLE_ADDRESS,
    preferred_dates: [],
    materials: [],
    ...inputOverrides,
  });
  return controls.get(paths.request(request_id));
}
