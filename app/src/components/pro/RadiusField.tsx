import { LIMITS } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column, Row, Stepper, Text } from '../ui';

const PRESET_RADII_KM = [5, 10, 15, 30];

export function RadiusField({
  radiusKm,
  onChange,
}: {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Row wrap justify="space-between">
        <Text variant="title">{t('pro.area.radiusInKm')}</Text>
        <Stepper
          label={t('pro.area.radius')}
          value={radiusKm}
          min={LIMITS.minRadiusKm}
          max={LIMITS.maxRadiusKm}
          onChange={onChange}
        />
      </Row>
      <Row wrap role="radiogroup" aria-label={t('pro.area.radius')}>
        {PRESET_RADII_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={t('pro.area.km', { km })}
            isSelected={km === radiusKm}
            onPress={() => onChange(km)}
          />
        ))}
      </Row>
    </Column>
  );
}
