import type { Category, EpochMs } from '../core';
import type { BoundingBox, District } from '../location/types';
import type { MediaKey } from '../media/types';
import type { WorkRequest } from '../request/types';

export const PRO_STATUSES = ['pending', 'verified', 'rejected', 'suspended'] as const;
export type ProStatus = (typeof PRO_STATUSES)[number];

export const LICENSE_TYPES = ['contractor', 'individual'] as const;
export type LicenseType = (typeof LICENSE_TYPES)[number];

/** What customers may see of a professional. Its id is the user's id. */
export interface ProProfile {
  id: string;
  status: ProStatus;
  /** True from the first approval on. Until then no customer can read the profile. */
  was_verified: boolean;
  business_name: string;
  license_type: LicenseType;
  registration_no: string | null;
  introduction: string | null;
  categories: Category[];
  rating_avg: number;
  rating_count: number;
  /** The sum of the visible reviews' stars, which keeps `rating_avg` exact. */
  rating_sum: number;
  submitted_at: EpochMs;
  decided_at: EpochMs | null;
}

/** Readable by its owner and by operators. */
export interface ProCredentials {
  legal_name: string;
  license_no: string;
  license_doc_key: MediaKey;
  /** Null after the verification decision, when the photo is deleted. */
  id_doc_key: MediaKey | null;
  /** True from an approval until the next submission. It decides where a restoration leads. */
  is_license_approved: boolean;
  /** The reason of a rejection or a suspension. */
  reject_reason: string | null;
}

/** Readable by its owner and by operators. Its id is the user's id, and its box encloses the circle. */
export interface ServiceArea extends BoundingBox {
  id: string;
  area_lat: number;
  area_lng: number;
  radius_km: number;
  district: District;
}

/** A request as the callables show it to a professional: no position, no customer and no competitor's price. */
export interface NearbyRequest extends Pick<
  WorkRequest,
  | 'id'
  | 'space_type'
  | 'tasks'
  | 'symptom_codes'
  | 'materials'
  | 'photo_keys'
  | 'preferred_dates'
  | 'note'
  | 'district'
  | 'created_at'
  | 'expires_at'
> {
  /** Whole kilometers, at least 1. */
  distance_km: number;
  /** The slots of the quote cap that are taken. */
  quoted_pro_count: number;
  has_quoted: boolean;
}
