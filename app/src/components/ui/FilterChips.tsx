import type { ReactElement } from 'react';

import { Chip, ChipScroller } from './Chip';

interface FilterChipsProps<Value extends string> {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  values,
  selected,
  getLabel,
  onSelect,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ChipScroller>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selected}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipScroller>
  );
}
