import type { EpochMs, LocalizedText } from '../core';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A row of the bundled district table, normally a neighborhood. */
export interface District {
  code: string;
  /** With its 시·군·구: 마포구 망원동. */
  name: LocalizedText;
  /** The last part alone: 망원동. */
  short_name: LocalizedText;
}

export interface Address extends Coordinates {
  district: District;
  /** The road or lot address as typed. Empty when only the district or a GPS position is known. */
  street: string;
  /** The building and unit number. May be empty. */
  unit: string;
  /** True when the coordinates are the district's centre and not a GPS position. */
  is_approximate: boolean;
}

export interface SavedAddress extends Address {
  id: string;
  used_at: EpochMs;
}
