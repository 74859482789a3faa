import type { Coordinates } from './types';

type Vertex = readonly [lat: number, lng: number];

/**
 * A hand-drawn outline of South Korea with its islands and coastal waters, accurate to a few km along the
 * northern border. A rectangle would include Tsushima and Kaesong.
 */
// prettier-ignore
const OUTLINE: readonly Vertex[] = [
  // 백령도, 연평도 and the Han estuary
  [38.03, 124.5], [38.03, 124.78], [37.85, 124.85], [37.6, 125.2], [37.7, 125.62], [37.7, 125.75],
  [37.65, 126.05], [37.72, 126.11], [37.82, 126.19], [37.85, 126.43], [37.79, 126.57], [37.8, 126.66],
  // The land border
  [37.95, 126.66], [38.08, 126.85], [38.22, 126.98], [38.31, 127.13], [38.32, 127.5], [38.34, 127.8],
  [38.32, 128.08], [38.43, 128.28], [38.59, 128.31], [38.63, 128.37],
  // 울릉도, 독도 and the Korea Strait
  [37.8, 131], [37.35, 132], [37.1, 132], [35.3, 129.7], [34.9, 129.2], [34.5, 128.8],
  // 마라도, 가거도 and the Yellow Sea
  [33, 127.2], [33, 126], [34, 124.9], [37.6, 124.5],
];

/** Casts a ray eastward: it crosses the outline an odd number of times from a point inside. */
export function isInKorea({ lat, lng }: Coordinates): boolean {
  const crossedEdges = OUTLINE.filter(([endLat, endLng], index) => {
    const [startLat, startLng] = OUTLINE.at(index - 1) as Vertex;
    if (startLat > lat === endLat > lat) return false;
    return lng < startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
  });
  return crossedEdges.length % 2 === 1;
}
