import { LIMITS } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGrid } from '../job/OptionGrid';
import { Column, Row, Stepper, Text } from '../ui';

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
      <OptionGrid
        accessibilityLabel={t('pro.area.radius')}
        columnCount={PRESET_RADII_KM.length}
        values={PRESET_RADII_KM}
        selected={radiusKm}
        getLabel={(km) => t('pro.area.km', { km })}
        onSelect={onChange}
      />
    </Column>
  );
}
