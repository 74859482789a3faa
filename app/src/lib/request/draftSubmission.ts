import {
  getMaterialPick,
  type MaterialLine,
  type MediaKey,
  type RequestContact,
  type SubmitRequestInput,
  type WorkRequest,
} from '@bulbit/domain';
import { without } from 'es-toolkit/array/without';

import { createDraft, getRequestTasks, type RequestDraft } from './draft';
import { findCurrentProblem, listQuestions } from './draftNavigation';

interface SubmissionParts {
  /** The keys of the draft's `photoIds`. */
  photoKeys: MediaKey[];
  /** The draft's materials at the prices that the customer sees now. */
  materials: MaterialLine[];
}

/** Returns null unless the draft is at a valid review step and its address is resolved. */
export function buildSubmitInput(
  draft: RequestDraft,
  { photoKeys, materials }: SubmissionParts,
): SubmitRequestInput | null {
  const { question, spaceType, address, preferredDates } = draft;
  if (question !== 'review' || findCurrentProblem(draft, true)) return null;
  if (!spaceType || !preferredDates || address?.kind !== 'resolved') return null;
  return {
    request_id: draft.id,
    space_type: spaceType,
    tasks: getRequestTasks(draft),
    symptom_codes: draft.symptomCodes,
    photo_keys: photoKeys,
    address: address.address,
    preferred_dates: preferredDates,
    materials: materials.map(getMaterialPick),
    note: draft.note,
  };
}

/** Builds the draft of "Request again": the review step, with the unmasked text and any day. */
export function createRepeatDraft(id: string, request: WorkRequest, contact: RequestContact): RequestDraft {
  const draft: RequestDraft = {
    ...createDraft(id),
    spaceType: request.space_type,
    tasks: request.tasks.map((task) => ({
      category: task.category,
      quantityText: String(task.quantity),
      detailCodes: task.detail_codes,
      detail: contact.task_details[task.id] ?? '',
    })),
    symptomCodes: request.symptom_codes,
    photoIds: request.photo_keys,
    address: { kind: 'resolved', address: contact.address },
    preferredDates: [],
    materials: request.materials,
    note: contact.note ?? '',
    question: 'review',
  };
  return { ...draft, confirmedQuestions: without(listQuestions(draft), 'review') };
}
