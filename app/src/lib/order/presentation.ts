import type { MaterialOrder, OrderStatus } from '@bulbit/domain';

import type { Tone } from '../../constants/colors';
import { i18n, localizeText } from '../i18n';

const ORDER_NUMBER_LENGTH = 8;

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'neutral',
  shipped: 'warning',
  delivered: 'success',
  cancelled: 'danger',
};

/** Gives the start of the id, which is short enough to read out to support. */
export function formatOrderNumber({ id }: MaterialOrder): string {
  return i18n.t('order.detail.number', { number: id.slice(0, ORDER_NUMBER_LENGTH).toUpperCase() });
}

export function formatOrderTitle({ items: [firstItem, ...otherItems] }: MaterialOrder): string {
  const name = firstItem ? localizeText(firstItem.name) : '';
  return otherItems.length === 0 ? name : i18n.t('order.summary', { name, count: otherItems.length });
}
