import type { CalendarDate, RequestContact, RequestTask, SymptomCode, WorkRequest } from '@bulbit/domain';

import { formatDate, joinParts } from '../format';
import { i18n } from '../i18n';

/** Replaces the masked task details and note of `request` with the customer's own words. */
export function restoreMaskedText(request: WorkRequest, contact: RequestContact): WorkRequest {
  const tasks = request.tasks.map((task) => ({
    ...task,
    detail: contact.task_details[task.id] ?? task.detail,
  }));
  return { ...request, tasks, note: contact.note };
}

/** Gives a task's detail chips in the reader's language, then its free text. Empty without either. */
export function formatTaskDetails({
  detail_codes,
  detail,
}: Pick<RequestTask, 'detail_codes' | 'detail'>): string {
  return joinParts([...detail_codes.map((code) => i18n.t(`request.taskDetail.${code}`)), detail]);
}

/** Gives one symptom a line. */
export function formatSymptoms(symptomCodes: SymptomCode[]): string {
  return symptomCodes.map((code) => i18n.t(`request.symptom.${code}`)).join('\n');
}

export function formatPreferredDates(
  dates: CalendarDate[],
  style: 'weekday' | 'dayWeekday' | 'day' | 'short' = 'weekday',
): string {
  if (dates.length === 0) return i18n.t('request.facts.anyDay');
  return dates.map((date) => formatDate(date, style)).join(', ');
}
