import { LIMITS } from '@bulbit/domain';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../../hooks/ui/theme';

/** The origin is the centre. The view is wider than any screen, and is cropped to the frame. */
const VIEW_BOX = '-280 -90 560 180';
const BLOCK = { width: 62, height: 40, gap: 8 };
const CIRCLE_RADIUS = { min: 42, max: 84 };
const PIN_PATH = 'M0 0C-4 -7 -15 -16 -15 -27A15 15 0 0 1 15 -27C15 -16 4 -7 0 0Z';

/** Staggered rows of city blocks. They are a pattern, and show no real street. */
const BLOCKS_PATH = range(-4, 4)
  .flatMap((rowIndex) =>
    range(-5, 5).map((columnIndex) => ({
      x: (columnIndex + (rowIndex % 2) / 2) * (BLOCK.width + BLOCK.gap) + BLOCK.gap / 2,
      y: rowIndex * (BLOCK.height + BLOCK.gap) + BLOCK.gap / 2,
    })),
  )
  .map(({ x, y }) => `M${x + 4} ${y + 4}h${BLOCK.width - 8}v${BLOCK.height - 8}h${8 - BLOCK.width}Z`)
  .join('');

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
      <Rect x={-280} y={-90} width={560} height={180} fill={palette.card} />
      <G transform="rotate(-14)">
        <Path
          d={BLOCKS_PATH}
          fill={palette.control}
          stroke={palette.control}
          strokeWidth={8}
          strokeLinejoin="round"
        />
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
