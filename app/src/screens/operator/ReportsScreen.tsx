import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportQueue } from '../../components/operator/ReportQueue';
import { SuspendedCustomers } from '../../components/operator/SuspendedCustomers';
import { FilterChips, Header, Screen } from '../../components/ui';

const FILTERS = ['open', 'resolved', 'suspended'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const filterChips = (
    <FilterChips
      values={FILTERS}
      selected={filter}
      getLabel={(value) => t(`operator.queue.filter.${value}`)}
      onSelect={setFilter}
    />
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('operator.queue.title')} />}>
      {filter === 'suspended' ? (
        <SuspendedCustomers header={filterChips} />
      ) : (
        <ReportQueue status={filter} header={filterChips} />
      )}
    </Screen>
  );
}
