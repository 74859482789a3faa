import type { ReactElement } from 'react';

import { useMoveAreaCenter } from '../../hooks/pro/useMoveAreaCenter';
import { localizeText } from '../../lib/i18n';
import type { AreaAnswer } from '../../lib/pro/applicationDraft';
import { AddressPicker } from '../location/AddressPicker';
import { AreaMap } from '../location/AreaMap';
import { RadiusField } from './RadiusField';

export function ServiceAreaField({
  value,
  onChange,
}: {
  value: AreaAnswer;
  onChange: (value: AreaAnswer) => void;
}): ReactElement {
  const { centre, radiusKm } = value;
  const moveCenter = useMoveAreaCenter((address) =>
    onChange({ radiusKm, centre: { kind: 'resolved', address } }),
  );
  return (
    <>
      <AddressPicker
        purpose="area"
        value={centre}
        onChange={(nextCenter) => onChange({ radiusKm, centre: nextCenter })}
      />
      {centre?.kind === 'resolved' && (
        <>
          <AreaMap
            center={centre.address}
            label={localizeText(centre.address.district.name)}
            radiusKm={radiusKm}
            onMoveCenter={moveCenter}
          />
          <RadiusField
            radiusKm={radiusKm}
            onChange={(nextRadiusKm) => onChange({ centre, radiusKm: nextRadiusKm })}
          />
        </>
      )}
    </>
  );
}
