import { formatAddress, getMaterialsTotal, LIMITS, type MaterialLine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/ui/typography';
import { formatKrw, joinParts } from '../../../lib/format';
import { getLanguage } from '../../../lib/i18n';
import { formatMaterialCount } from '../../../lib/request/answerSummaries';
import { formatPreferredDates, formatSymptoms, formatTaskDetails } from '../../../lib/request/details';
import { getRequestTasks, type QuestionId, type RequestDraft } from '../../../lib/request/draft';
import { setAnswers } from '../../../lib/request/draftChanges';
import { jumpToQuestion } from '../../../lib/request/draftNavigation';
import { formatTask } from '../../../lib/request/summary';
import { updateDraft } from '../../../stores/request/draft';
import {
  AdaptiveCell,
  AdaptiveRow,
  Amount,
  Button,
  Column,
  HeroCard,
  ListGroup,
  Text,
  TextField,
} from '../../ui';
import { FactRow } from '../FactRow';

interface AnswerRowProps {
  question: QuestionId;
  label: string;
  value: string;
  description?: string;
  /** Names the answer in its Change link, where `label` does not tell it from another. */
  name?: string;
}

function AnswerRow({ question, name, ...fact }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FactRow
      {...fact}
      action={
        <Button
          size="small"
          variant="link"
          label={t('common.change')}
          accessibilityLabel={t('request.wizard.changeAnswer', { label: name ?? fact.label })}
          haptic="step"
          onPress={() => updateDraft((draft) => jumpToQuestion(draft, question))}
        />
      }
    />
  );
}

function FreeOfChargeCard(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const privacyText = t('request.wizard.review.privacy');
  return (
    <HeroCard>
      <AdaptiveRow>
        <Column>
          <Text variant="secondary" color="textSecondary">
            {t('request.wizard.review.dueNow')}
          </Text>
          <Amount krw={0} size="large" />
        </Column>
        <AdaptiveCell>
          <Text variant="secondary" color="textSecondary" align={isStacked ? 'left' : 'right'}>
            {isStacked ? privacyText.replace('\n', ' ') : privacyText}
          </Text>
        </AdaptiveCell>
      </AdaptiveRow>
    </HeroCard>
  );
}

/** `lines` are the draft's materials at the catalog's current prices and stock. */
export function ReviewStep({ draft, lines }: { draft: RequestDraft; lines: MaterialLine[] }): ReactElement {
  const { t } = useTranslation();
  const language = getLanguage();
  const { spaceType, symptomCodes, address } = draft;
  const photoCount = draft.photoIds.length;
  const addressText = address?.kind === 'resolved' ? formatAddress(address.address, language) : address?.text;

  return (
    <>
      <FreeOfChargeCard />
      <ListGroup>
        {spaceType && (
          <AnswerRow
            question="space"
            label={t('request.facts.space')}
            value={t(`common.space.${spaceType}`)}
          />
        )}
        <AnswerRow
          question="tasks"
          label={t('request.facts.tasks')}
          value={joinParts(draft.tasks.map(({ category }) => t(`common.categoryShort.${category}`)))}
          description={formatSymptoms(symptomCodes)}
        />
        {getRequestTasks(draft).map((task) => (
          <AnswerRow
            key={task.category}
            question={task.category}
            label={t('request.facts.details')}
            name={formatTask(task)}
            value={formatTask(task)}
            description={formatTaskDetails(task)}
          />
        ))}
        <AnswerRow
          question="photos"
          label={t('request.facts.photos')}
          value={
            photoCount > 0
              ? t('request.wizard.photos.count', { count: photoCount })
              : t('request.wizard.review.none')
          }
        />
        {addressText && (
          <AnswerRow question="address" label={t('request.facts.address')} value={addressText} />
        )}
        <AnswerRow
          question="dates"
          label={t('request.facts.dates')}
          value={formatPreferredDates(draft.preferredDates ?? [])}
        />
        <AnswerRow
          question="materials"
          label={t('request.facts.materials')}
          value={
            lines.length > 0
              ? joinParts([formatMaterialCount(lines), formatKrw(getMaterialsTotal(lines))])
              : t('request.wizard.materials.leave')
          }
          description={lines.map(({ name, quantity }) => `${name[language]} × ${quantity}`).join('\n')}
        />
      </ListGroup>
      <Column style={{ paddingTop: SPACE.sm }}>
        <TextField
          multiline
          isOptional
          label={t('request.wizard.review.note')}
          placeholder={t('request.wizard.review.notePlaceholder')}
          hint={t('request.detail.masked')}
          lengthLimit={LIMITS.noteLength}
          value={draft.note}
          onChangeText={(note) => updateDraft((latest) => setAnswers(latest, { note }))}
        />
      </Column>
    </>
  );
}
