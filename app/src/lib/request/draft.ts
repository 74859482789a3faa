import {
  calendarDateSchema,
  CATEGORIES,
  categorySchema,
  LIMITS,
  materialLineSchema,
  SPACE_TYPES,
  SYMPTOM_CODES,
  taskDetailCodeSchema,
  type Category,
  type RequestTask,
} from '@bulbit/domain';
import { z } from 'zod';

import { addressAnswerSchema } from '../location/addressAnswer';
import { parseCount } from '../material/parseCount';

/** A category stands for the quantity question of its task. */
const questionSchema = z.enum([
  'space',
  'tasks',
  ...CATEGORIES,
  'photos',
  'address',
  'dates',
  'materials',
  'review',
]);
export type QuestionId = z.infer<typeof questionSchema>;

const draftTaskSchema = z.object({
  category: categorySchema,
  quantityText: z.string(),
  detailCodes: z.array(taskDetailCodeSchema),
  detail: z.string(),
});
export type DraftTask = z.infer<typeof draftTaskSchema>;

/** Text is kept as typed, without a length limit, so that a draft with an invalid answer still loads. */
export const draftSchema = z.object({
  /** The id of the request, which makes a repeated submission idempotent. */
  id: z.string(),
  spaceType: z.enum(SPACE_TYPES).nullable(),
  tasks: z.array(draftTaskSchema),
  symptomCodes: z.array(z.enum(SYMPTOM_CODES)),
  /** Ids in the upload queue, or keys of the photos of a repeated request. */
  photoIds: z.array(z.string()),
  address: addressAnswerSchema.nullable(),
  /** Empty means any day, and null means unanswered. */
  preferredDates: z.array(calendarDateSchema).nullable(),
  materials: z.array(materialLineSchema),
  note: z.string(),

  question: questionSchema.catch('space'),
  /** The questions that the user has advanced from. */
  confirmedQuestions: z.array(questionSchema),
  /** True after a chip or Change link: advancing then skips the answered questions. */
  skipsAnswered: z.boolean(),
  /** Changes that the app made by itself. They show until the user advances. */
  notices: z.array(z.enum(['dates_removed', 'photos_removed', 'address_unresolved'])),
});
export type RequestDraft = z.infer<typeof draftSchema>;

export function createDraft(id: string): RequestDraft {
  return {
    id,
    spaceType: null,
    tasks: [],
    symptomCodes: [],
    photoIds: [],
    address: null,
    preferredDates: null,
    materials: [],
    note: '',
    question: 'space',
    confirmedQuestions: [],
    skipsAnswered: false,
    notices: [],
  };
}

/** A task that a Home tile preselected is not an answer, so such a draft is not worth resuming. */
export function hasAnswers(draft: RequestDraft): boolean {
  return draft.spaceType !== null || draft.materials.length > 0;
}

export function findTask(draft: RequestDraft, category: Category): DraftTask | undefined {
  return draft.tasks.find((task) => task.category === category);
}

/** Accepts full-width digits and a counter word, as in `３개`. Returns null outside 1 to 99. */
export function parseQuantity(text: string): number | null {
  const quantity = parseCount(text) ?? 0;
  return quantity >= 1 && quantity <= LIMITS.quantity ? quantity : null;
}

/** Converts to the stored form. An invalid quantity counts as 1 here; its question blocks the submission. */
export function getRequestTasks(draft: RequestDraft): Omit<RequestTask, 'id'>[] {
  return draft.tasks.map(({ category, quantityText, detailCodes, detail }) => ({
    category,
    quantity: parseQuantity(quantityText) ?? 1,
    detail_codes: detailCodes,
    detail: detail.trim() || null,
  }));
}
