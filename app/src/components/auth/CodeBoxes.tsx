import { LIMITS } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { Row, Text, TextInput } from '../ui';

interface CodeBoxesProps {
  digits: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One input lies over the boxes, so that paste, autofill and the screen reader see a single field. */
export function CodeBoxes({ digits, isInvalid, onChangeText }: CodeBoxesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {range(LIMITS.codeLength).map((index) => {
          const isCurrent = isFocused && index === digits.length;
          return (
            <View key={index} style={[styles.box, isInvalid && styles.invalid, isCurrent && styles.current]}>
              {isCurrent ? <View style={styles.caret} /> : <Text variant="numeral">{digits[index]}</Text>}
            </View>
          );
        })}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={digits}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  current: { borderColor: palette.text, borderWidth: 2 },
  invalid: { borderColor: palette.danger },
  caret: { width: 2, height: 24, borderRadius: RADIUS.round, backgroundColor: palette.text },
  // iOS sends no touch, and so offers no Paste, to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
