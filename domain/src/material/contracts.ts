import { z } from 'zod';

import { clientIdSchema, defineContract, documentIdSchema } from '../core';
import { MATERIAL_LIMITS, materialFieldsSchema, materialStockSchema } from './schemas';
import type { Material } from './types';

/** Creates or edits a material. `initial_stock` applies only when the material is new. */
export const saveMaterialContract = defineContract<Material>()({
  name: 'saveMaterial',
  access: ['operator'],
  input: materialFieldsSchema.extend({ id: documentIdSchema, initial_stock: materialStockSchema }),
});

const stockDeltaSchema = z
  .int()
  .min(-MATERIAL_LIMITS.stock)
  .max(MATERIAL_LIMITS.stock)
  .refine((delta) => delta !== 0, 'delta must not be 0');

/** Adds `delta` to the current stock, once for each `id`. */
export const adjustStockContract = defineContract<{ stock: number }>()({
  name: 'adjustStock',
  access: ['operator'],
  input: z.object({ id: clientIdSchema, material_id: documentIdSchema, delta: stockDeltaSchema }),
});
