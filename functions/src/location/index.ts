import {
  findNearestDistrictContract,
  geocodeAddressContract,
  listDistrictsContract,
  suggestDistrictsContract,
} from '@bulbit/domain';

import type { Area } from '../core/area';
import { defineCallable } from '../core/callable';

const geocodeAddress = defineCallable(geocodeAddressContract, async ({ text }) =>
  (await import('./geocoder')).geocodeAddress(text),
);

const suggestDistricts = defineCallable(suggestDistrictsContract, async ({ text }) => {
  const geocoder = await import('./geocoder');
  const result = geocoder.geocodeAddress(text);
  const { street, unit } = result.status === 'no_match' ? { street: '', unit: '' } : result;
  return { suggestions: geocoder.suggestDistricts(text), street, unit };
});

const listDistricts = defineCallable(listDistrictsContract, async ({ parent_code }) =>
  (await import('./geocoder')).listChildDistricts(parent_code),
);

const findNearestDistrict = defineCallable(findNearestDistrictContract, async (coordinates) =>
  (await import('./geocoder')).findNearestDistrict(coordinates),
);

export const locationArea: Area = {
  callables: [geocodeAddress, suggestDistricts, listDistricts, findNearestDistrict],
};
