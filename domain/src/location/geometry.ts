import type { BoundingBox, Coordinates } from './types';

const EARTH_RADIUS_KM = 6371.0088;
const GRID_CELL_KM = 0.5;

/** About 0.1 mm. It keeps a point on the circle inside the box despite floating-point rounding. */
const BOX_MARGIN_DEGREES = 1e-9;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
const roundToStep = (value: number, step: number): number => Math.round(value / step) * step;

/** Returns the great-circle (haversine) distance. */
export function getDistanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the center of the 500 m cell that contains `coordinates`. */
export function snapToGrid(coordinates: Coordinates): Coordinates {
  const latStep = toDegrees(GRID_CELL_KM / EARTH_RADIUS_KM);
  const lat = roundToStep(coordinates.lat, latStep);
  // The step depends on the snapped latitude; the exact one would be recoverable from the result.
  const lngStep = latStep / Math.cos(toRadians(lat));
  return { lat, lng: roundToStep(coordinates.lng, lngStep) };
}

/** Returns the smallest box around the circle, which must not reach a pole or the antimeridian. */
export function getBoundingBox(center: Coordinates, radiusKm: number): BoundingBox {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latOffset = toDegrees(angularRadius) + BOX_MARGIN_DEGREES;
  // The circle is widest poleward of its center, so dividing the radius by the cosine falls short.
  const lngOffset =
    toDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(center.lat)))) + BOX_MARGIN_DEGREES;
  return {
    min_lat: center.lat - latOffset,
    max_lat: center.lat + latOffset,
    min_lng: center.lng - lngOffset,
    max_lng: center.lng + lngOffset,
  };
}
