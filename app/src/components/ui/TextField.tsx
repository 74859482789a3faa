import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatNumber } from '../../lib/format';
import { Icon, type IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { AdaptiveRow, Column, Row } from './Stack';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Leaves the label to the screen reader, where a heading already says it. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** Longer text is kept and marked as an error, so a paste never loses its end. */
  lengthLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <LineIcon name="alert-circle" size={16} color="danger" />
      <Text grow variant="secondary" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  lengthLimit,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // With large text the icon and part of the padding give way, so that a phone number still fits.
  const isStacked = useIsStacked();
  const [isFocused, setIsFocused] = useState(false);

  const length = inputProps.value?.trim().length ?? 0;
  const isTooLong = lengthLimit !== undefined && length > lengthLimit;
  const hasCounter = Boolean(inputProps.multiline) && lengthLimit !== undefined;
  const message = isTooLong
    ? t('common.textTooLong', { max: formatNumber(lengthLimit), excess: formatNumber(length - lengthLimit) })
    : error;

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="secondaryStrong" style={styles.label}>
          {label}
          {isOptional && <Text variant="secondary" color="textSecondary">{` ${t('common.optional')}`}</Text>}
        </Text>
      )}
      <Row
        style={[
          styles.frame,
          isStacked && styles.narrowFrame,
          Boolean(trailing) && styles.frameWithTrailing,
          isFocused && styles.focused,
          Boolean(message) && styles.invalid,
        ]}
      >
        {icon && !isStacked && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {message && <FieldError message={message} />}
      {!message && (Boolean(hint) || hasCounter) && (
        <AdaptiveRow gap="md" align="flex-start" justify="flex-end">
          {hint && (
            <Text grow={!isStacked} variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
          {hasCounter && (
            <Text variant="mono" color="textSecondary" align="right">{`${length}/${lengthLimit}`}</Text>
          )}
        </AdaptiveRow>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  label: { paddingTop: SPACE.xs },
  frame: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  narrowFrame: { paddingHorizontal: SPACE.sm },
  frameWithTrailing: { paddingRight: SPACE.xs },
  focused: { borderColor: palette.text, boxShadow: `inset 0 0 0 1px ${palette.text}` },
  invalid: { borderColor: palette.danger, boxShadow: `inset 0 0 0 1px ${palette.danger}` },
  input: { flex: 1, minHeight: BUTTON_HEIGHT - 2, paddingVertical: SPACE.sm },
  multiline: { minHeight: 112, maxHeight: 220, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
