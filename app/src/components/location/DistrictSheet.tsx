import { listDistrictsContract, type DistrictOption } from '@bulbit/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TOUCH_TARGET } from '../../constants/layout';
import { getData } from '../../hooks/core/resource';
import { useCallableQuery } from '../../hooks/core/useCallable';
import { localizeText } from '../../lib/i18n';
import { Button, ResourceView, Row, Sheet, SheetScrollView, Skeleton, SkeletonBlock } from '../ui';
import { DistrictChips } from './DistrictChips';

interface DistrictSheetProps {
  /** Null starts with the provinces. */
  initialParent: DistrictOption | null;
  onSelect: (neighborhood: DistrictOption) => void;
  onClose: () => void;
}

/** The server's order is alphabetical in Korean only. */
function sortByName(options: DistrictOption[]): DistrictOption[] {
  return sortBy(options, [({ district }) => localizeText(district.short_name)]);
}

function ChipsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row wrap>
        {range(12).map((index) => (
          <SkeletonBlock key={index} width={96} height={TOUCH_TARGET} radius="round" />
        ))}
      </Row>
    </Skeleton>
  );
}

/** Goes from province to 시·군·구 to neighborhood. */
export function DistrictSheet({ initialParent, onSelect, onClose }: DistrictSheetProps): ReactElement {
  const { t } = useTranslation();
  const [parents, setParents] = useState(initialParent ? [initialParent] : []);
  const parent = parents.at(-1);
  const parentCode = parent?.district.code ?? null;
  const children = useCallableQuery(
    listDistrictsContract,
    { parent_code: parentCode },
    { staleTime: Infinity },
  );
  const expectedLevel = parent?.level === 'province' ? 'city_district' : 'neighborhood';
  // 세종 has no 시·군·구, so the loaded children decide.
  const level = parent ? (getData(children)?.[0]?.level ?? expectedLevel) : 'province';

  function selectOption(option: DistrictOption): void {
    if (option.level === 'neighborhood') onSelect(option);
    else setParents([...parents, option]);
  }

  return (
    <Sheet
      height="tall"
      title={t(`location.districts.${level}`)}
      description={parent && localizeText(parent.full_name)}
      onClose={onClose}
    >
      <SheetScrollView key={parentCode}>
        {parent && (
          <Row>
            <Button
              size="small"
              variant="outline"
              icon="arrow-left"
              label={t('location.districts.up')}
              onPress={() => setParents(parents.slice(0, -1))}
            />
          </Row>
        )}
        <ResourceView resource={children} skeleton={<ChipsSkeleton />}>
          {(options) => (
            <DistrictChips
              options={level === 'province' ? options : sortByName(options)}
              onSelect={selectOption}
            />
          )}
        </ResourceView>
      </SheetScrollView>
    </Sheet>
  );
}
