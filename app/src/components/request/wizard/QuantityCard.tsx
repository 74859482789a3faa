import { LIMITS, type Category } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/ui/theme';
import { parseQuantity } from '../../../lib/request/draft';
import { Card, IconButton, Illustration, Row, Text, TextInput } from '../../ui';

const BUTTON_SIZE = 60;
const PICTURE_SIZE = 64;
const MAX_PICTURE_COUNT = 5;
/** Pictures shrink so that they always fit the width of three. */
const PICTURE_ROW_WIDTH = 3 * PICTURE_SIZE;
const DIGIT_WIDTH = 24;
const MAX_SHOWN_LENGTH = 3;

interface QuantityCardProps {
  category: Exclude<Category, 'leakage_check'>;
  /** The quantity as typed, which can be invalid. */
  text: string;
  onChangeText: (text: string) => void;
}

export function QuantityCard({ category, text, onChangeText }: QuantityCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('request.wizard.quantity.label');
  const unit = t(`request.wizard.quantity.unit.${category}`);
  const quantity = parseQuantity(text);
  // A typed number above the limit keeps the minus button, which then returns to the limit.
  const baseQuantity = quantity ?? (Number(text) > LIMITS.quantity ? LIMITS.quantity + 1 : 0);
  const pictureCount = Math.min(quantity ?? 1, MAX_PICTURE_COUNT);
  const pictureSize = Math.min(PICTURE_SIZE, PICTURE_ROW_WIDTH / pictureCount);
  const inputWidth = DIGIT_WIDTH * Math.min(text.length, MAX_SHOWN_LENGTH) + SPACE.sm;

  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="center" style={styles.pictures}>
        {range(pictureCount).map((index) => (
          <Illustration key={index} name={`task_${category}`} size={pictureSize} />
        ))}
      </Row>
      <Row gap="md" justify="center">
        <IconButton
          icon="minus"
          shape="round"
          size={BUTTON_SIZE}
          label={t('common.decrease', { label })}
          haptic="selection"
          isDisabled={baseQuantity <= 1}
          onPress={() => onChangeText(String(baseQuantity - 1))}
        />
        <Row gap="xxs" justify="center" align="flex-end" style={styles.number}>
          <TextInput
            aria-label={label}
            variant="numeralLarge"
            inputMode="numeric"
            selectTextOnFocus
            value={text}
            onChangeText={onChangeText}
            style={[styles.input, quantity === null && styles.invalid, { width: inputWidth }]}
          />
          {unit !== '' && (
            <Text variant="section" style={styles.unit}>
              {unit}
            </Text>
          )}
        </Row>
        <IconButton
          icon="plus"
          variant="primary"
          shape="round"
          size={BUTTON_SIZE}
          label={t('common.increase', { label })}
          haptic="selection"
          isDisabled={baseQuantity >= LIMITS.quantity}
          onPress={() => onChangeText(String(baseQuantity + 1))}
        />
      </Row>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('request.wizard.quantity.typeHint')}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingBottom: SPACE.xl },
  pictures: { height: PICTURE_SIZE + 2 * SPACE.md, borderRadius: RADIUS.tile, backgroundColor: palette.tile },
  number: { minWidth: 88 },
  input: {
    minWidth: TOUCH_TARGET,
    height: 68,
    textAlign: 'center',
    borderBottomWidth: 2,
    borderColor: palette.divider,
  },
  invalid: { borderColor: palette.danger },
  unit: { paddingBottom: SPACE.sm },
}));
