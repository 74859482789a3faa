import type { AddressDetails, DistrictOption, GeocodeResult } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../hooks/core/resource';
import type { AddressSearchState } from '../../hooks/location/useAddressSearch';
import { describeError } from '../../lib/describeError';
import { localizeText } from '../../lib/i18n';
import { Button, Card, ListGroup, ListRow, Notice, Text } from '../ui';
import { DistrictChips } from './DistrictChips';

type SelectDistrict = (option: DistrictOption, details: AddressDetails) => void;

interface DistrictRowsProps {
  title?: string;
  options: DistrictOption[];
  onSelect: (option: DistrictOption) => void;
}

function DistrictRows({ title, options, onSelect }: DistrictRowsProps): ReactElement {
  return (
    <ListGroup title={title}>
      {options.map((option) => (
        <ListRow
          key={option.district.code}
          icon="map-pin"
          title={localizeText(option.full_name)}
          onPress={() => onSelect(option)}
        />
      ))}
    </ListGroup>
  );
}

function LookupResult({
  lookup,
  onSelect,
}: {
  lookup: Resource<GeocodeResult>;
  onSelect: SelectDistrict;
}): ReactNode {
  const { t } = useTranslation();
  if (lookup.status === 'failed') {
    return (
      <Notice tone="danger" text={describeError(lookup.error)}>
        <Button size="small" variant="card" label={t('common.retry')} onPress={lookup.retry} />
      </Notice>
    );
  }
  if (lookup.status !== 'ready') return null;

  const result = lookup.data;
  switch (result.status) {
    case 'resolved':
      return null;
    case 'no_match':
      return <Notice tone="warning" text={t('location.search.noMatch')} />;
    case 'choices':
      return (
        <DistrictRows
          title={t('location.search.choices')}
          options={result.choices}
          onSelect={(option) => onSelect(option, result)}
        />
      );
    case 'needs_neighborhood':
      return (
        <Card>
          <Text role="heading" aria-live="polite" variant="title">
            {t('location.search.needsNeighborhood', { district: localizeText(result.district.short_name) })}
          </Text>
          <DistrictChips options={result.neighborhoods} onSelect={(option) => onSelect(option, result)} />
        </Card>
      );
  }
}

/** What follows typed text: suggestions and the search button, or the geocoder's question. */
export function AddressResults({
  search,
  onSelect,
}: {
  search: AddressSearchState;
  onSelect: SelectDistrict;
}): ReactNode {
  const { t } = useTranslation();
  const { lookup, suggestions } = search;
  if (lookup && lookup.status !== 'loading') return <LookupResult lookup={lookup} onSelect={onSelect} />;
  if (!search.canSubmit) return null;

  return (
    <>
      {suggestions.length > 0 && (
        <DistrictRows
          options={suggestions}
          onSelect={(option) => void search.getDetails().then((details) => onSelect(option, details))}
        />
      )}
      <Button
        variant="soft"
        icon="search"
        label={t('location.search.submit')}
        isLoading={lookup !== null}
        onPress={search.submit}
      />
    </>
  );
}
