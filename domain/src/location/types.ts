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
  /** True when the coordinates are the district's center and not a GPS position. */
  is_approximate: boolean;
}

export interface SavedAddress extends Address {
  id: string;
  used_at: EpochMs;
}

export interface BoundingBox {
  min_lat: number;
  max_lat: number;
  min_lng: number;
  max_lng: number;
}

export type DistrictLevel = 'province' | 'city_district' | 'neighborhood';

/** A district as a list shows it. Above `neighborhood`, the user goes on to choose one of its children. */
export interface DistrictOption {
  district: District;
  level: DistrictLevel;
  /** With its province, which tells namesakes apart: 서울특별시 마포구 망원동. */
  full_name: LocalizedText;
  /** The district's center. */
  coordinates: Coordinates;
}

/** The parts of a typed address that are not district names. Either may be empty. */
export type AddressDetails = Pick<Address, 'street' | 'unit'>;

export interface ResolvedGeocode extends AddressDetails, DistrictOption {
  status: 'resolved';
}

/** The text is ambiguous or contradicts itself. */
export interface ChoicesGeocode extends AddressDetails {
  status: 'choices';
  choices: DistrictOption[];
}

/** The text names a 시·군·구, or 세종, but no neighborhood of it. */
export interface NeedsNeighborhoodGeocode extends AddressDetails, DistrictOption {
  status: 'needs_neighborhood';
  /** Those that the road or building is named after come first. */
  neighborhoods: DistrictOption[];
}

export type GeocodeResult =
  ResolvedGeocode | ChoicesGeocode | NeedsNeighborhoodGeocode | { status: 'no_match' };
