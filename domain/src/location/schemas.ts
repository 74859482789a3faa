import { z } from 'zod';

import { createTextSchema, LIMITS } from '../core';
import { isInKorea } from './korea';
import type { Address, Coordinates, District } from './types';

const addressTextSchema = createTextSchema(LIMITS.addressLength);
const districtNameSchema = z.object({ ko: addressTextSchema.min(1), en: addressTextSchema.min(1) });

/** Any position on Earth, because a GPS position can be abroad. */
export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
}) satisfies z.ZodType<Coordinates>;

export const districtCodeSchema = z.string().regex(/^\d{10}$/);

export const districtSchema = z.object({
  code: districtCodeSchema,
  name: districtNameSchema,
  short_name: districtNameSchema,
}) satisfies z.ZodType<District>;

export const addressSchema = coordinatesSchema
  .extend({
    district: districtSchema,
    street: addressTextSchema,
    unit: addressTextSchema,
    is_approximate: z.boolean(),
  })
  .refine(isInKorea, 'lat and lng must be in South Korea') satisfies z.ZodType<Address>;
