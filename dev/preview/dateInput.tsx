import type { ReactElement } from 'react';

import type { DateInput, DateInputProps } from '../../app/src/services/core/dateInput';

function BrowserDateInput({ mode, value, minDate, maxDate, scheme, onChange }: DateInputProps): ReactElement {
  return (
    <input
      aria-label={mode}
      type={mode}
      value={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        colorScheme: scheme,
        padding: 16,
        border: '1px solid gray',
        borderRadius: 14,
        font: '17px Pretendard-Regular',
      }}
    />
  );
}

export const previewDateInput: DateInput = { presentation: 'inline', View: BrowserDateInput };
