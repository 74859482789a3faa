import { LIMITS, type EpochMs } from '../core';
import { getDistanceKm } from '../location/geometry';
import type { Coordinates } from '../location/types';
import { requestMachine } from '../request/transitions';
import type { WorkRequest } from '../request/types';
import type { NearbyRequest, ProProfile, ServiceArea } from './types';

type Circle = Pick<ServiceArea, 'area_lat' | 'area_lng' | 'radius_km'>;

/** What the matching rule knows about a professional. */
export interface ProCoverage {
  profile: Pick<ProProfile, 'id' | 'status' | 'categories'>;
  area: Circle;
}

export type QuoteRefusalReason =
  'pro_not_verified' | 'request_not_matching' | 'request_not_quotable' | 'quote_cap_reached';

export function getServiceAreaCenter(area: Circle): Coordinates {
  return { lat: area.area_lat, lng: area.area_lng };
}

export function isInServiceArea(area: Circle, position: Coordinates): boolean {
  return getDistanceKm(getServiceAreaCenter(area), position) <= area.radius_km;
}

/** The matching rule. Returns why the professional cannot quote on `request` at `now`, or null. */
export function findQuoteRefusalReason(
  { profile, area }: ProCoverage,
  request: Pick<WorkRequest, 'status' | 'categories' | 'lat' | 'lng' | 'quoted_pro_ids' | 'expires_at'>,
  now: EpochMs,
): QuoteRefusalReason | null {
  if (profile.status !== 'verified') return 'pro_not_verified';
  const sharesCategory = request.categories.some((category) => profile.categories.includes(category));
  if (!sharesCategory || !isInServiceArea(area, request)) return 'request_not_matching';
  if (!requestMachine.canApply(request.status, 'receive_quote', 'pro') || request.expires_at <= now) {
    return 'request_not_quotable';
  }
  const needsSlot = !request.quoted_pro_ids.includes(profile.id);
  return needsSlot && request.quoted_pro_ids.length >= LIMITS.quoteCount ? 'quote_cap_reached' : null;
}

/** Copies the listed fields one by one, so that a field added to requests stays private by default. */
export function convertToNearbyRequest({ profile, area }: ProCoverage, request: WorkRequest): NearbyRequest {
  return {
    id: request.id,
    space_type: request.space_type,
    tasks: request.tasks,
    symptom_codes: request.symptom_codes,
    materials: request.materials,
    photo_keys: request.photo_keys,
    preferred_dates: request.preferred_dates,
    note: request.note,
    district: request.district,
    created_at: request.created_at,
    expires_at: request.expires_at,
    distance_km: Math.max(1, Math.round(getDistanceKm(getServiceAreaCenter(area), request))),
    quoted_pro_count: request.quoted_pro_ids.length,
    has_quoted: request.quoted_pro_ids.includes(profile.id),
  };
}
