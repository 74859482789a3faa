import type { CalendarDate, Language } from '@bulbit/domain';
import type { ComponentType } from 'react';

import type { ColorScheme } from '../../constants/colors';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in Seoul. */
  value: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  language: Language;
  scheme: ColorScheme;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateInput {
  /** A dialog opens when it mounts and has its own buttons. An inline view goes in a sheet. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DateInputProps>;
}
