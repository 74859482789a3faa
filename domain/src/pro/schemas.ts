import { z } from 'zod';

import { CATEGORIES, categorySchema, LIMITS, nameSchema, noteSchema } from '../core';
import { isInKorea } from '../location/korea';
import { coordinatesSchema, districtSchema } from '../location/schemas';
import { mediaKeySchema } from '../media/mediaKey';
import { LICENSE_TYPES } from './types';

/** Issuers' formats differ (`서울-01234`, `21201050123A`), so an operator compares it with the photo. */
const licenseNumberSchema = nameSchema.regex(/\d/);

/** Returns a business registration number (사업자등록번호) as `123-45-67890`, or null. */
export function parseRegistrationNumber(text: string): string | null {
  const match = /^(\d{3})(\d{2})(\d{5})$/.exec(text.normalize('NFKC').replace(/[\s.‐-―-]/g, ''));
  return match && match.slice(1).join('-');
}

const registrationNumberSchema = z
  .string()
  .trim()
  .max(LIMITS.nameLength)
  .refine(
    (text) => text === '' || parseRegistrationNumber(text) !== null,
    'registration_no must have 10 digits',
  )
  .transform(parseRegistrationNumber);

export const serviceAreaInputSchema = coordinatesSchema
  .extend({
    district: districtSchema,
    radius_km: z.int().min(LIMITS.minRadiusKm).max(LIMITS.maxRadiusKm),
  })
  .refine(isInKorea, 'lat and lng must be in South Korea');
export type ServiceAreaInput = z.output<typeof serviceAreaInputSchema>;

/** What a professional changes without a new verification. */
export const proSettingsSchema = z.object({
  area: serviceAreaInputSchema,
  categories: z
    .array(categorySchema)
    .min(1)
    .max(CATEGORIES.length)
    .transform((categories) => CATEGORIES.filter((category) => categories.includes(category))),
  introduction: noteSchema.nullish(),
});

export const proApplicationSchema = proSettingsSchema.extend({
  legal_name: nameSchema,
  business_name: nameSchema,
  license_type: z.enum(LICENSE_TYPES),
  license_no: licenseNumberSchema,
  registration_no: registrationNumberSchema.nullish(),
  license_doc_key: mediaKeySchema,
  id_doc_key: mediaKeySchema,
});
