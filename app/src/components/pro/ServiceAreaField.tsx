import type { ReactElement } from 'react';

import { useMoveAreaCentre } from '../../hooks/pro/useMoveAreaCentre';
import { localize } from '../../lib/i18n';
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
  const moveCentre = useMoveAreaCentre((address) =>
    onChange({ radiusKm, centre: { kind: 'resolved', address } }),
  );
  return (
    <>
      <AddressPicker
        purpose="area"
        value={centre}
        onChange={(nextCentre) => onChange({ radiusKm, centre: nextCentre })}
      />
      {centre?.kind === 'resolved' && (
        <>
          <AreaMap
            center={centre.address}
            label={localize(centre.address.district.name)}
            radiusKm={radiusKm}
            onMoveCenter={moveCentre}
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
