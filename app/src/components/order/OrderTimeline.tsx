import type { MaterialOrder } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/format';
import { Card, Timeline, type TimelineStep } from '../ui';

export function OrderTimeline({ order }: { order: MaterialOrder }): ReactElement {
  const { t } = useTranslation();
  const { cancellation } = order;
  const milestones = [
    ['placed', order.created_at],
    ['paid', order.paid_at],
    ['shipped', order.shipment?.shipped_at ?? null],
    ['delivered', order.delivered_at],
  ] as const;
  const nextIndex = milestones.findIndex(([, time]) => time === null);

  const steps = milestones.map(([name, time], index): TimelineStep => {
    const title = t(`order.detail.steps.${name}`);
    if (time !== null) return { title, detail: formatDateTime(time), state: 'done' };
    if (index !== nextIndex || name === 'placed') return { title, state: 'upcoming' };
    return { title: t(`order.detail.currentSteps.${name}`), state: 'current' };
  });
  const cancelledStep: TimelineStep | null = cancellation && {
    title: t('order.detail.steps.cancelled'),
    detail: formatDateTime(cancellation.cancelled_at),
    description: [t(`order.detail.cause.${cancellation.cause}`), cancellation.reason]
      .filter(Boolean)
      .join('\n'),
    state: 'failed',
  };

  return (
    <Card>
      <Timeline steps={cancelledStep ? [...steps.slice(0, nextIndex), cancelledStep] : steps} />
    </Card>
  );
}
