import { useState, type ComponentProps, type ReactElement } from 'react';

import { Chip, Column, DatePickerSheet, Row, Text } from '../ui';

interface VisitChoicesProps {
  title: string;
  suggestions: string[];
  value: string | null;
  onChange: (value: string) => void;
  formatValue?: (value: string) => string;
  otherLabel: string;
  picker: Pick<ComponentProps<typeof DatePickerSheet>, 'mode' | 'minDate' | 'maxDate' | 'initialValue'>;
}

/** The likely days or times as chips, and the platform's picker for any other. */
export function VisitChoices({
  title,
  suggestions,
  value,
  onChange,
  formatValue = String,
  otherLabel,
  picker,
}: VisitChoicesProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const options = [...new Set(value ? [...suggestions, value] : suggestions)].sort();
  return (
    <Column gap="sm">
      <Text variant="secondaryStrong">{title}</Text>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatValue(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
        <Chip
          icon={picker.mode === 'date' ? 'calendar' : 'clock'}
          label={otherLabel}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <DatePickerSheet
          {...picker}
          title={title}
          onPick={(picked) => {
            setIsPicking(false);
            onChange(picked);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
