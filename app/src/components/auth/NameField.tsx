import { LIMITS } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui';

interface NameFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  /** True after the user tried to go on. */
  isValidated: boolean;
}

export function NameField({ value, onChangeText, onSubmit, isValidated }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.name.label')}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      error={isValidated && value.trim() === '' ? t('auth.name.required') : undefined}
      lengthLimit={LIMITS.nameLength}
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
