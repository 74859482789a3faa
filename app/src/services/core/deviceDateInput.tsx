import { getSeoulDate, getSeoulInstant, getSeoulTime } from '@bulbit/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateInput, DateInputProps } from './dateInput';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function DeviceDateInput({
  mode,
  value,
  minDate,
  maxDate,
  language,
  scheme,
  onChange,
  onDismiss,
}: DateInputProps): ReactElement {
  const [today] = useState(() => getSeoulDate(Date.now()));
  const formatValue = mode === 'date' ? getSeoulDate : getSeoulTime;

  // A new callback opens Android's dialog again, which resets the user's selection to `value`.
  const latestCallbacks = useRef({ onChange, onDismiss });
  useLayoutEffect(() => {
    latestCallbacks.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestCallbacks.current.onChange(formatValue(date.getTime())),
    [formatValue],
  );
  const handleDismiss = useCallback(() => latestCallbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={new Date(mode === 'date' ? getSeoulInstant(value, '12:00') : getSeoulInstant(today, value))}
      minimumDate={minDate ? new Date(getSeoulInstant(minDate)) : undefined}
      maximumDate={maxDate ? new Date(getSeoulInstant(maxDate, '23:59')) : undefined}
      timeZoneName="Asia/Seoul"
      minuteInterval={10}
      locale={language}
      themeVariant={scheme}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const deviceDateInput: DateInput = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  View: DeviceDateInput,
};
