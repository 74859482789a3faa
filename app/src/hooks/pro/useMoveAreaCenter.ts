import { findNearestDistrictContract, type Address, type Coordinates } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast';
import { useCallable } from '../core/useCallable';

/** Returns the function that names the district of a point on the map and reports it as the new center. */
export function useMoveAreaCenter(onMove: (center: Address) => void): (position: Coordinates) => void {
  const { t } = useTranslation();
  return useCallable(findNearestDistrictContract, {
    onSuccess(nearest, { lat, lng }) {
      if (nearest)
        onMove({ lat, lng, district: nearest.district, street: '', unit: '', is_approximate: false });
      else showToast({ kind: 'error', text: t('pro.area.outsideKorea') });
    },
  }).run;
}
