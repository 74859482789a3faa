import type { ProProfile, ProStatus } from '@bulbit/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/format';
import type { ProRecord } from '../../lib/pro/applicationDraft';
import { PRO_STATUS_ILLUSTRATIONS } from '../../lib/pro/labels';
import { Card, HeroCard, IllustrationTile, SuccessMark, Text, Timeline, type TimelineStep } from '../ui';
import { DecisionReason } from './DecisionReason';

const STEP_STATES: Record<ProStatus, { review: TimelineStep['state']; result: TimelineStep['state'] }> = {
  pending: { review: 'current', result: 'upcoming' },
  verified: { review: 'done', result: 'done' },
  rejected: { review: 'done', result: 'failed' },
  suspended: { review: 'done', result: 'failed' },
};

function getSteps({ status, submitted_at, decided_at }: ProProfile, t: TFunction): TimelineStep[] {
  const { review, result } = STEP_STATES[status];
  return [
    { title: t('pro.verification.submitted'), detail: formatDateTime(submitted_at), state: 'done' },
    { title: t('pro.verification.review'), description: t('pro.verification.reviewBody'), state: review },
    {
      title: t(`pro.status.${status === 'pending' ? 'verified' : status}.label`),
      detail: decided_at === null ? undefined : formatDateTime(decided_at),
      state: result,
    },
  ];
}

export function VerificationProgress({ record }: { record: ProRecord }): ReactElement {
  const { t } = useTranslation();
  const { status } = record.profile;
  return (
    <>
      <HeroCard>
        {status === 'verified' ? (
          <SuccessMark />
        ) : (
          <IllustrationTile name={PRO_STATUS_ILLUSTRATIONS[status]} size={64} />
        )}
        <Text aria-live="polite" variant="heading">
          {t(`pro.status.${status}.title`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t(`pro.status.${status}.body`)}
        </Text>
      </HeroCard>
      <DecisionReason {...record} />
      <Card>
        <Timeline steps={getSteps(record.profile, t)} />
      </Card>
    </>
  );
}
