import type { DistrictOption } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useIsStacked } from '../../hooks/ui/typography';
import { getLanguage, localizeText } from '../../lib/i18n';
import { Chip, Row } from '../ui';

/** Three columns in Korean and two in English, with room for the gaps. A long name widens its chip. */
const COLUMN_WIDTHS = { ko: '31%', en: '48%' } as const;

interface DistrictChipsProps {
  options: DistrictOption[];
  onSelect: (option: DistrictOption) => void;
}

/** The districts within one parent, by their short names. */
export function DistrictChips({ options, onSelect }: DistrictChipsProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip
          key={option.district.code}
          label={localizeText(option.district.short_name)}
          style={isStacked ? undefined : [styles.chip, { minWidth: COLUMN_WIDTHS[getLanguage()] }]}
          onPress={() => onSelect(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { justifyContent: 'center', paddingHorizontal: SPACE.md } });
