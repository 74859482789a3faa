import type { ReactElement } from 'react';

import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { Column, FilterChips, Row, Text, Touchable } from '../ui';

interface SectionTabsProps<Value extends string> {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A segmented control that stays above a screen's list. With large text it becomes chips that scroll. */
export function SectionTabs<Value extends string>({
  values,
  selected,
  getLabel,
  onSelect,
}: SectionTabsProps<Value>): ReactElement {
  const styles = useStyles();
  if (useIsStacked()) {
    return (
      <Column style={styles.chips}>
        <FilterChips values={values} selected={selected} getLabel={getLabel} onSelect={onSelect} />
      </Column>
    );
  }
  return (
    <Row role="tablist" gap="xxs" align="stretch" style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selected}
          haptic="selection"
          onPress={() => onSelect(value)}
          style={[styles.tab, value === selected && styles.selected]}
        >
          <Text variant="secondaryStrong" align="center" color={value === selected ? 'onText' : 'text'}>
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  chips: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
  track: {
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.control,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
  selected: { backgroundColor: palette.text },
}));
