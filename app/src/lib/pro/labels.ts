import {
  isQuoteValid,
  type CalendarDate,
  type Category,
  type EpochMs,
  type ProStatus,
  type Quote,
  type QuoteStatus,
  type ServiceArea,
} from '@bulbit/domain';

import type { Tone } from '../../constants/colors';
import type { IllustrationName } from '../../constants/illustrations';
import { formatDate, joinParts } from '../format';
import { i18n, localizeText } from '../i18n';

export const PRO_STATUS_TONES: Record<ProStatus, Tone> = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

export const PRO_STATUS_ILLUSTRATIONS: Record<ProStatus, IllustrationName> = {
  pending: 'state_pending',
  verified: 'role_pro',
  rejected: 'state_rejected',
  suspended: 'state_locked',
};

export const QUOTE_STATUS_TONES: Record<QuoteStatus, Tone> = {
  sent: 'warning',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
  expired: 'neutral',
};

/** Shows a sent quote as expired from the end of its last day, before the sweep stores that. */
export function getShownQuoteStatus(quote: Quote, now: EpochMs): QuoteStatus {
  return quote.status === 'sent' && !isQuoteValid(quote, now) ? 'expired' : quote.status;
}

export function formatCategories(categories: Category[]): string {
  return joinParts(categories.map((category) => i18n.t(`common.categoryShort.${category}`)));
}

/** Gives the first preferred date and how many more there are. */
export function formatFirstPreferredDate(dates: CalendarDate[]): string {
  const [first, ...others] = [...dates].sort();
  if (!first) return i18n.t('pro.feed.anyDay');
  const date = formatDate(first);
  return others.length === 0 ? date : i18n.t('pro.feed.moreDates', { date, extra: others.length });
}

export function formatServiceArea(area: Pick<ServiceArea, 'district' | 'radius_km'>): string {
  return joinParts([localizeText(area.district.name), i18n.t('pro.area.within', { km: area.radius_km })]);
}
