import type { Category, EpochMs } from '../core';
import type { District } from '../location/types';
import type { MediaKey } from '../media/types';

export type ProStatus = 'pending' | 'verified' | 'rejected' | 'suspended';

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
  /** The reason of a rejection or a suspension. */
  reject_reason: string | null;
}

/** Readable by its owner and by operators. Its id is the user's id. */
export interface ServiceArea {
  id: string;
  area_lat: number;
  area_lng: number;
  radius_km: number;
  district: District;
}
