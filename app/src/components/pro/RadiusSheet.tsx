import { getServiceAreaCenter, updateProSettingsContract, type ServiceArea } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { localizeText } from '../../lib/i18n';
import { AreaMap } from '../location/AreaMap';
import { Button, ButtonHint, Sheet } from '../ui';
import { RadiusField } from './RadiusField';

export function RadiusSheet({ area, onClose }: { area: ServiceArea; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [radiusKm, setRadiusKm] = useState(area.radius_km);
  const update = useCallable(updateProSettingsContract, { onSuccess: onClose });
  const center = getServiceAreaCenter(area);

  function openAreaEditor(): void {
    onClose();
    navigation.navigate('ProSettingEditor', { setting: 'area' });
  }

  return (
    <Sheet title={t('pro.feed.radiusTitle')} onClose={onClose}>
      <AreaMap center={center} label={localizeText(area.district.name)} radiusKm={radiusKm} />
      <RadiusField radiusKm={radiusKm} onChange={setRadiusKm} />
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
      <Button
        label={t('common.save')}
        endIcon="check"
        isDisabled={!isOnline}
        isLoading={update.isPending}
        onPress={() => update.run({ area: { ...center, district: area.district, radius_km: radiusKm } })}
      />
      <Button variant="plain" label={t('pro.feed.moveCenter')} onPress={openAreaEditor} />
    </Sheet>
  );
}
