import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { Column, Row, Text, Touchable } from '../ui';

interface OptionGridProps<Value> {
  accessibilityLabel: string;
  values: readonly Value[];
  selected: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** At least 2. Large text halves it. */
  columnCount: number;
}

/** A single choice among short labels, in cells of equal width. */
export function OptionGrid<Value extends string | number>({
  accessibilityLabel,
  values,
  selected,
  getLabel,
  onSelect,
  columnCount,
}: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  const rowLength = useIsStacked() ? Math.floor(columnCount / 2) : columnCount;

  function renderOption(value: Value): ReactElement {
    const isSelected = value === selected;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        haptic="selection"
        onPress={() => onSelect(value)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Text variant="secondaryStrong" align="center" color={isSelected ? 'onText' : 'text'}>
          {getLabel(value)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label={accessibilityLabel} gap="sm">
      {chunk(values, rowLength).map((row, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {range(rowLength).map((columnIndex) => (
            <Column key={columnIndex} grow>
              {row[columnIndex] !== undefined && renderOption(row[columnIndex])}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.control,
  },
  selected: { backgroundColor: palette.text },
}));
