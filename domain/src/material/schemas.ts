import { z } from 'zod';

import {
  categorySchema,
  createTextSchema,
  documentIdSchema,
  LIMITS,
  quantitySchema,
  type LocalizedText,
} from '../core';
import { mediaKeySchema } from '../media/mediaKey';
import type { CatalogItem, MaterialLine, MaterialPick } from './types';

export const MATERIAL_LIMITS = { nameLength: 60, specLength: 120, hintLength: 120, stock: 99_999 } as const;

function createLocalizedSchema(maxLength: number): z.ZodType<LocalizedText, LocalizedText> {
  const textSchema = createTextSchema(maxLength).min(1);
  return z.object({ ko: textSchema, en: textSchema });
}

export const materialPriceSchema = z.int().min(1).max(LIMITS.amountKrw);
export const materialStockSchema = z.int().min(0).max(MATERIAL_LIMITS.stock);

/** The fields that an operator replaces. Stock is absent, because sales change it at the same time. */
export const materialFieldsSchema = z.object({
  name: createLocalizedSchema(MATERIAL_LIMITS.nameLength),
  spec: createLocalizedSchema(MATERIAL_LIMITS.specLength),
  hint: createLocalizedSchema(MATERIAL_LIMITS.hintLength),
  category: categorySchema,
  price_krw: materialPriceSchema,
  image_key: mediaKeySchema,
  active: z.boolean(),
});

const materialPickSchema = z.object({
  material_id: documentIdSchema,
  quantity: quantitySchema,
  price_krw: materialPriceSchema,
}) satisfies z.ZodType<MaterialPick>;

export const materialPicksSchema = z
  .array(materialPickSchema)
  .max(LIMITS.materialLineCount)
  .refine(
    (picks) => new Set(picks.map((pick) => pick.material_id)).size === picks.length,
    'material_id must be unique',
  );

export const materialLineSchema = materialPickSchema.extend(
  materialFieldsSchema.pick({ name: true, category: true, image_key: true }).shape,
) satisfies z.ZodType<MaterialLine>;

export const catalogItemSchema = materialFieldsSchema.extend({
  id: documentIdSchema,
  stock: z.int(),
  is_available: z.boolean(),
  created_at: z.number(),
}) satisfies z.ZodType<CatalogItem>;
