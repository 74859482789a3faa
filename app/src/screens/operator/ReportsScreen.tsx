import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportQueue } from '../../components/operator/ReportQueue';
import { SuspendedCustomers } from '../../components/operator/SuspendedCustomers';
import { Chip, ChipScroller, Header, Screen } from '../../components/ui';

const FILTERS = ['open', 'resolved', 'suspended'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const filterChips = (
    <ChipScroller>
      {FILTERS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`operator.queue.filter.${option}`)}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </ChipScroller>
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
