import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names what is counted, for the screen reader. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xxs" style={{ borderRadius: RADIUS.round, backgroundColor: usePalette().control }}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        variant="plain"
        haptic="selection"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="numeralSmall" align="center" style={{ minWidth: 20 }}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        variant="plain"
        haptic="selection"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
