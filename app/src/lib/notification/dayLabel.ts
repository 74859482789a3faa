import { addDays, type CalendarDate } from '@bulbit/domain';

import { formatDate } from '../format';
import { i18n } from '../i18n';

export function formatDayLabel(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return i18n.t('common.today');
  if (date === addDays(today, -1)) return i18n.t('notification.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
}
