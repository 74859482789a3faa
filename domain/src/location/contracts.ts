import { z } from 'zod';

import { ROLES } from '../account/types';
import { createTextSchema, defineContract, LIMITS } from '../core';
import { coordinatesSchema, districtCodeSchema } from './schemas';
import type { AddressDetails, DistrictOption, GeocodeResult } from './types';

const addressQuerySchema = z.object({ text: createTextSchema(LIMITS.addressLength).min(1) });

export const geocodeAddressContract = defineContract<GeocodeResult>()({
  name: 'geocodeAddress',
  access: ROLES,
  input: addressQuerySchema,
});

/** Also returns the street and unit of `text`, which survive the choice of a suggestion. */
export const suggestDistrictsContract = defineContract<AddressDetails & { suggestions: DistrictOption[] }>()({
  name: 'suggestDistricts',
  access: ROLES,
  input: addressQuerySchema,
});

/** Lists the provinces when `parent_code` is null. */
export const listDistrictsContract = defineContract<DistrictOption[]>()({
  name: 'listDistricts',
  access: ROLES,
  input: z.object({ parent_code: districtCodeSchema.nullable() }),
});

/** Returns null for a position outside South Korea. */
export const findNearestDistrictContract = defineContract<DistrictOption | null>()({
  name: 'findNearestDistrict',
  access: ROLES,
  input: coordinatesSchema,
});
