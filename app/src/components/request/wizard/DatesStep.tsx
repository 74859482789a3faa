import { addDays, getPreferredDateRange, LIMITS, type CalendarDate } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../hooks/core/useNow';
import { useAutoAdvance } from '../../../hooks/request/useWizardNavigation';
import { formatDate } from '../../../lib/format';
import { listCalendarWeeks } from '../../../lib/request/calendar';
import type { RequestDraft } from '../../../lib/request/draft';
import { setAnswers, toggleDate } from '../../../lib/request/draftChanges';
import { showToast } from '../../../lib/toast';
import { updateDraft } from '../../../stores/request/draft';
import { Button, Chip, ChoiceRow, DatePickerSheet, Row } from '../../ui';
import { DateGrid } from './DateGrid';

export function DatesStep({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation();
  const advance = useAutoAdvance('dates');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateRange = getPreferredDateRange(useNow());
  const weeks = listCalendarWeeks(dateRange.minDate);
  const firstLaterDate = addDays(weeks.flat().at(-1) ?? dateRange.minDate, 1);
  const selectedDates = draft.preferredDates ?? [];
  const laterDates = selectedDates.filter((date) => date >= firstLaterDate);

  function handleToggle(date: CalendarDate): void {
    if (toggleDate(draft, date) !== draft) updateDraft((latest) => toggleDate(latest, date));
    else showToast({ text: t('request.wizard.dates.limit', { max: LIMITS.preferredDateCount }) });
  }

  return (
    <>
      <ChoiceRow
        icon="zap"
        title={t('request.wizard.dates.anyDay')}
        description={t('request.wizard.dates.anyDayBody')}
        isSelected={draft.preferredDates?.length === 0}
        onPress={() => {
          updateDraft((latest) => setAnswers(latest, { preferredDates: [] }));
          advance();
        }}
      />
      <DateGrid
        weeks={weeks}
        today={dateRange.minDate}
        selectedDates={selectedDates}
        onToggle={handleToggle}
      />
      {laterDates.length > 0 && (
        <Row wrap>
          {laterDates.map((date) => (
            <Chip
              key={date}
              role="checkbox"
              isSelected
              label={formatDate(date)}
              onPress={() => handleToggle(date)}
            />
          ))}
        </Row>
      )}
      <Button
        variant="link"
        icon="calendar"
        label={t('request.wizard.dates.later')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          mode="date"
          title={t('request.wizard.dates.later')}
          initialValue={firstLaterDate}
          {...dateRange}
          onPick={(date) => {
            setIsPickerOpen(false);
            if (!selectedDates.includes(date)) handleToggle(date);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
