import type { ReactElement } from 'react';

import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { applyAmountEdit, normalizeAmountText } from '../../lib/pro/amountText';
import { Column, Text, TextInput } from '../ui';

/** A longer amount needs more than a third of a small phone's card. */
const SHORT_TEXT_LENGTH = '999,999'.length;

interface AmountFieldProps {
  label: string;
  /** Also names the task, because every task has the same three labels. */
  accessibilityLabel: string;
  text: string;
  /** True for the field that the quick-add chips change. */
  isActive: boolean;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

export function AmountField({
  label,
  accessibilityLabel,
  text,
  isActive,
  isInvalid,
  onChangeText,
  onFocus,
}: AmountFieldProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStacked();

  function normalizeText(): void {
    const normalizedText = normalizeAmountText(text);
    if (normalizedText !== text) onChangeText(normalizedText);
  }

  return (
    <Column
      gap="xs"
      style={[styles.field, text.length > SHORT_TEXT_LENGTH && styles.wide, isStacked && styles.stacked]}
    >
      <Text aria-hidden variant="caption" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={accessibilityLabel}
        variant="numeralSmall"
        inputMode="numeric"
        returnKeyType="done"
        placeholder="0"
        value={text}
        onChangeText={(nextText) => onChangeText(applyAmountEdit(text, nextText))}
        onFocus={onFocus}
        onBlur={normalizeText}
        style={[styles.input, isActive && styles.active, isInvalid && styles.invalid]}
      />
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { flexGrow: 1, flexBasis: 72 },
  wide: { flexBasis: 100 },
  stacked: { flexBasis: '100%' },
  input: {
    width: '100%',
    minHeight: 52,
    paddingHorizontal: SPACE.sm,
    textAlign: 'right',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  active: { borderWidth: 2, borderColor: palette.text },
  invalid: { borderWidth: 2, borderColor: palette.danger },
}));
