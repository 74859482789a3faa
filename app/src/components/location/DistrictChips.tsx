import type { DistrictOption } from '@bulbit/domain';
import type { ReactElement } from 'react';

import { localize } from '../../lib/i18n';
import { Chip, Row } from '../ui';

interface DistrictChipsProps {
  options: DistrictOption[];
  onSelect: (option: DistrictOption) => void;
}

/** The districts within one parent, by their short names. */
export function DistrictChips({ options, onSelect }: DistrictChipsProps): ReactElement {
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip
          key={option.district.code}
          label={localize(option.district.short_name)}
          onPress={() => onSelect(option)}
        />
      ))}
    </Row>
  );
}
