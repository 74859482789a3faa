import { parseMediaKey, parseRegistrationNumber } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../hooks/pro/useApplication';
import { joinParts } from '../../lib/format';
import {
  APPLICATION_QUESTIONS,
  buildAreaInput,
  type ApplicationQuestion,
  type ProRecord,
} from '../../lib/pro/applicationDraft';
import { formatCategories, formatServiceArea } from '../../lib/pro/labels';
import { Badge, Footnote, ListGroup, ListRow, Notice, type IconName } from '../ui';

const QUESTION_ICONS: Record<ApplicationQuestion, IconName> = {
  legalName: 'user',
  licenseType: 'award',
  licenseNumber: 'hash',
  business: 'briefcase',
  licensePhoto: 'file-text',
  idPhoto: 'credit-card',
  area: 'map-pin',
  categories: 'tool',
  introduction: 'edit-3',
};

export function ApplicationReview({
  application,
  record,
}: {
  application: Application;
  record: ProRecord | null;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, unansweredQuestions, goToStep } = application;
  const area = buildAreaInput(draft.area);
  const describePhoto = (photoIds: string[]): string =>
    t(photoIds.some(parseMediaKey) ? 'pro.onboarding.keptPhoto' : 'pro.onboarding.newPhoto');
  const answers: Record<ApplicationQuestion, string | null> = {
    legalName: draft.legalName,
    licenseType: draft.licenseType && t(`pro.licenseType.${draft.licenseType}.title`),
    licenseNumber: draft.licenseNumber,
    business: joinParts([draft.businessName, parseRegistrationNumber(draft.registrationNumber)]),
    licensePhoto: describePhoto(draft.licensePhotoIds),
    idPhoto: describePhoto(draft.idPhotoIds),
    area: area && formatServiceArea(area),
    categories: formatCategories(draft.categories),
    introduction: draft.introduction.trim() || t('pro.notGiven'),
  };
  const rejectReason = record?.profile.status === 'rejected' ? record.credentials.reject_reason : null;

  return (
    <>
      {rejectReason && (
        <Notice tone="danger" title={t('pro.verification.rejectReason')} text={rejectReason} />
      )}
      {record?.profile.status === 'verified' && (
        <Notice tone="warning" text={t('pro.settings.reverificationNote')} />
      )}
      <ListGroup>
        {APPLICATION_QUESTIONS.map((question) => {
          const isUnanswered = unansweredQuestions.includes(question);
          return (
            <ListRow
              key={question}
              icon={QUESTION_ICONS[question]}
              title={t(`pro.field.${question}`)}
              description={isUnanswered ? undefined : (answers[question] ?? undefined)}
              trailing={isUnanswered && <Badge tone="danger" label={t('pro.onboarding.needed')} />}
              onPress={() => goToStep(question)}
            />
          );
        })}
      </ListGroup>
      <Footnote icon="eye" text={t('pro.onboarding.visibilityNote')} />
    </>
  );
}
