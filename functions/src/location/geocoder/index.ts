// Load this module with `await import()`, so that only the functions that geocode evaluate the district table.
export { findNearestDistrict, getDistrict, isNearDistrict, listChildDistricts } from './districts';
export { geocodeAddress } from './geocodeAddress';
export { suggestDistricts } from './suggestDistricts';
