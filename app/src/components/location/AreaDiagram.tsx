import { LIMITS } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../../hooks/ui/theme';

/** The origin is the center. The view is wider than any screen, and is cropped to the frame. */
const VIEW_BOX = '-280 -90 560 180';
const CIRCLE_RADIUS = { min: 42, max: 84 };
const PIN_PATH = 'M0 0C-4 -7 -15 -16 -15 -27A15 15 0 0 1 15 -27C15 -16 4 -7 0 0Z';

/** The streets are a fixed pattern, and show no real ones. */
const LANES_PATH = [
  'M-320 -104H320M-320 -62H20M96 -48H320M-320 -20H-70M20 -8H320M-320 72H-70M20 84H320M-320 122H320',
  'M-246 -170V170M-186 -170V28M-132 -62V170M-26 -170V-62M20 -170V170M96 -104V170M150 -48V84M214 -170V170',
].join('');
const AVENUES_PATH = 'M-320 28H320M-70 -170V170';
const PARKS_PATH = 'M96 -104h118v56h-118ZM-246 28h114v44h-114Z';

function getCircleRadius(radiusKm: number): number {
  const ratio = Math.sqrt(Math.min(1, radiusKm / LIMITS.maxRadiusKm));
  return CIRCLE_RADIUS.min + ratio * (CIRCLE_RADIUS.max - CIRCLE_RADIUS.min);
}

/** Stands in for the map: a pin, or a circle that grows with `radiusKm`. */
export function AreaDiagram({ radiusKm, hasPin }: { radiusKm?: number; hasPin: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Svg
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Rect x={-280} y={-90} width={560} height={180} fill={palette.control} />
      <G transform="rotate(-14)">
        <Path d={PARKS_PATH} fill={palette.successFill} fillOpacity={0.16} />
        <Path d={LANES_PATH} fill="none" stroke={palette.card} strokeWidth={4} />
        <Path d={AVENUES_PATH} fill="none" stroke={palette.card} strokeWidth={12} />
      </G>
      {radiusKm === undefined ? (
        <Circle r={26} fill={palette.brand} fillOpacity={0.3} />
      ) : (
        <Circle
          r={getCircleRadius(radiusKm)}
          fill={palette.brand}
          fillOpacity={0.32}
          stroke={palette.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={hasPin ? undefined : '2 7'}
        />
      )}
      {hasPin ? (
        <>
          <Ellipse rx={8} ry={3} fill={palette.text} fillOpacity={0.25} />
          <Path
            d={PIN_PATH}
            fill={palette.brand}
            stroke={palette.onBrand}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cy={-27} r={5} fill={palette.onBrand} />
        </>
      ) : (
        <Circle r={6} fill={palette.text} stroke={palette.card} strokeWidth={3} />
      )}
    </Svg>
  );
}
