import { getQuoteDateRange, isQuoteDateAllowed, type CalendarDate } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { formatDate } from '../../lib/format';
import { AdaptiveCell, Card, DatePickerSheet, FieldError, Icon, Row, Text } from '../ui';

interface QuoteDateFieldProps {
  label: string;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function QuoteDateField({ label, date, onChange }: QuoteDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const { first, last } = getQuoteDateRange(now);
  const isAllowed = isQuoteDateAllowed(date, now);
  return (
    <AdaptiveCell>
      <Card gap="xxs" style={{ flexGrow: 1 }} onPress={() => setIsPicking(true)}>
        <Row gap="xs">
          <Text grow variant="caption" color="textSecondary">
            {label}
          </Text>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Row>
        <Text variant="bodyStrong">{formatDate(date)}</Text>
        {!isAllowed && <FieldError message={t('pro.editor.datePassed')} />}
      </Card>
      {isPicking && (
        <DatePickerSheet
          mode="date"
          title={label}
          initialValue={isAllowed ? date : first}
          minDate={first}
          maxDate={last}
          onPick={(pickedDate) => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </AdaptiveCell>
  );
}
