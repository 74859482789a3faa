import { randomUUID } from 'node:crypto';

import { CATEGORIES, getBoundingBox, paths } from '@bulbit/domain';

import { SAMPLE_AREA } from '../../dev/scenarios/pro';

/** Writes what matching and quoting read of a professional, which is much faster than an application. */
export async function writeVerifiedPro(controls, { area = SAMPLE_AREA, ...profileOverrides } = {}) {
  const id = randomUUID();
  await controls.write({
    [paths.user(id)]: { id, role: 'pro', push_token: null, suspended_at: null, deletion_requested_at: null },
    [paths.pro(id)]: {
      id,
      status: 'verified',
      business_name: '밝은전기',
      license_type: 'contractor',
      categories: CATEGORIES,
      rating_avg: 0,
      rating_count: 0,
      ...profileOverrides,
    },
    [paths.serviceArea(id)]: {
      id,
      area_lat: area.lat,
      area_lng: area.lng,
      radius_km: area.radius_km,
      ...getBoundingBox(area, area.radius_km),
    },
  });
  return { id };
}
