import { z } from 'zod';

import {
  calendarDateSchema,
  CATEGORIES,
  categorySchema,
  clientIdSchema,
  defineContract,
  documentIdSchema,
  LIMITS,
  noteSchema,
  quantitySchema,
} from '../core';
import { addressSchema } from '../location/schemas';
import { materialPicksSchema } from '../material/schemas';
import { mediaKeySchema } from '../media/mediaKey';
import { SYMPTOM_CODES } from './symptoms';
import { getTaskDetailCodes, isCountedCategory } from './taskDetails';
import { SPACE_TYPES } from './types';

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

export const taskDetailCodeSchema = z.enum(CATEGORIES.flatMap(getTaskDetailCodes));

const taskSchema = z
  .object({
    category: categorySchema,
    quantity: quantitySchema,
    detail_codes: z.array(taskDetailCodeSchema).refine(hasUniqueValues).default([]),
    detail: noteSchema.nullish(),
  })
  .refine(
    ({ category, detail_codes }) => detail_codes.every((code) => getTaskDetailCodes(category).includes(code)),
    'detail_codes must belong to category',
  )
  .refine(
    ({ category, quantity }) => isCountedCategory(category) || quantity === 1,
    'quantity must be 1 for a category that is not counted',
  );

export const submitRequestContract = defineContract<{ request_id: string }>()({
  name: 'submitRequest',
  access: ['customer'],
  input: z.object({
    request_id: clientIdSchema,
    space_type: z.enum(SPACE_TYPES),
    tasks: z
      .array(taskSchema)
      .min(1)
      .refine((tasks) => hasUniqueValues(tasks.map(({ category }) => category))),
    symptom_codes: z.array(z.enum(SYMPTOM_CODES)).refine(hasUniqueValues),
    photo_keys: z.array(mediaKeySchema).max(LIMITS.photoCount).refine(hasUniqueValues),
    address: addressSchema,
    preferred_dates: z.array(calendarDateSchema).max(LIMITS.preferredDateCount).refine(hasUniqueValues),
    materials: materialPicksSchema,
    note: noteSchema.nullish(),
  }),
});

export type SubmitRequestInput = z.input<typeof submitRequestContract.input>;

export const cancelRequestContract = defineContract()({
  name: 'cancelRequest',
  access: ['customer'],
  input: z.object({ request_id: documentIdSchema }),
});
