import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/core/useServices';
import { useSurfaceScheme } from '../../hooks/ui/theme';
import { getLanguage } from '../../lib/i18n';
import type { DateInputProps } from '../../services/core/dateInput';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DatePickerSheetProps extends Pick<DateInputProps, 'mode' | 'minDate' | 'maxDate'> {
  title: string;
  initialValue: string;
  /** The parent unmounts the picker in both callbacks. */
  onPick: (value: string) => void;
  onClose: () => void;
}

/** The platform's date or time picker. It is open while mounted. */
export function DatePickerSheet({
  title,
  initialValue,
  onPick,
  onClose,
  ...range
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { presentation, View } = useServices().dateInput;
  const [value, setValue] = useState(initialValue);
  const inputProps = {
    ...range,
    value,
    language: getLanguage(),
    scheme: useSurfaceScheme(),
    onDismiss: onClose,
  };

  if (presentation === 'dialog') return <View {...inputProps} onChange={onPick} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <View {...inputProps} onChange={setValue} />
      <Button label={t('common.done')} endIcon="check" onPress={() => onPick(value)} />
    </Sheet>
  );
}
