import type { ChatJobEvent, ChatParty, MessagePreview, Thread } from '@bulbit/domain';
import type { TFunction } from 'i18next';

import { formatDateTime } from '../format';
import { i18n } from '../i18n';

export function formatPartyName(thread: Thread, party: ChatParty): string {
  const name = thread[`${party}_name`];
  if (!name) return i18n.t('common.formerUser');
  return party === 'customer' ? i18n.t('chat.customerName', { name }) : name;
}

export function formatJobEvent({ kind, visit_at }: ChatJobEvent, t: TFunction): string {
  return t(`chat.jobEvent.${kind}`, { time: visit_at === null ? '' : formatDateTime(visit_at, 'weekday') });
}

export function formatMessagePreview(preview: MessagePreview, userId: string): string {
  if (preview.job_event) return formatJobEvent(preview.job_event, i18n.t);
  if (preview.is_hidden) return i18n.t('chat.message.hidden');
  const text = preview.body.replace(/\s+/g, ' ') || i18n.t('chat.photo');
  return preview.sender_id === userId ? i18n.t('chat.threads.ownPreview', { text }) : text;
}
