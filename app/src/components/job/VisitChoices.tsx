import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button, Column, DatePickerSheet, Row, Text } from '../ui';
import { OptionGrid } from './OptionGrid';

interface VisitChoicesProps {
  title: string;
  suggestions: string[];
  value: string | null;
  onChange: (value: string) => void;
  formatValue?: (value: string) => string;
  otherLabel: string;
  picker: Pick<ComponentProps<typeof DatePickerSheet>, 'mode' | 'minDate' | 'maxDate' | 'initialValue'>;
}

/** The likely days or times as a grid, and the platform's picker for any other. */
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
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="title">{title}</Text>
        <Button
          size="small"
          variant="link"
          icon={picker.mode === 'date' ? 'calendar' : 'clock'}
          label={otherLabel}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      <OptionGrid
        accessibilityLabel={title}
        columnCount={picker.mode === 'date' ? 3 : 4}
        values={options}
        selected={value}
        getLabel={formatValue}
        onSelect={onChange}
      />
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
