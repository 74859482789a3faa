import { randomUUID } from 'node:crypto';

import {
  DURATIONS_MS,
  maskOptionalText,
  snapToGrid,
  type District,
  type EpochMs,
  type MaterialLine,
  type ParsedInput,
  type RequestContact,
  type submitRequestContract,
  type User,
  type WorkRequest,
} from '@bulbit/domain';

interface RequestSource {
  input: ParsedInput<typeof submitRequestContract>;
  customer: User;
  district: District;
  materials: MaterialLine[];
  now: EpochMs;
}

/** Splits a submission into what professionals may see before payment, and the private rest. */
export function buildRequestDocuments({ input, customer, district, materials, now }: RequestSource): {
  request: WorkRequest;
  contact: RequestContact;
} {
  const tasks = input.tasks.map((task) => ({ ...task, id: randomUUID() }));
  const knownTexts = [input.address.street];
  return {
    request: {
      id: input.request_id,
      customer_id: customer.id,
      status: 'open',
      space_type: input.space_type,
      tasks: tasks.map((task) => ({ ...task, detail: maskOptionalText(task.detail, knownTexts) })),
      categories: tasks.map(({ category }) => category),
      symptom_codes: input.symptom_codes,
      materials,
      photo_keys: input.photo_keys,
      preferred_dates: [...input.preferred_dates].sort(),
      note: maskOptionalText(input.note, knownTexts),
      district,
      ...snapToGrid(input.address),
      is_listed: true,
      quoted_pro_ids: [],
      quote_count: 0,
      lowest_quote_krw: null,
      acceptance: null,
      created_at: now,
      expires_at: now + DURATIONS_MS.requestLifetime,
    },
    contact: {
      address: { ...input.address, district },
      customer_name: customer.display_name,
      phone: customer.phone,
      note: input.note || null,
      task_details: Object.fromEntries(tasks.flatMap(({ id, detail }) => (detail ? [[id, detail]] : []))),
    },
  };
}
