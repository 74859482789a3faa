import { CATEGORIES, LIMITS, type Category } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentLines, type CurrentLines } from '../../../hooks/material/useCurrentLines';
import { useDraftValidation } from '../../../hooks/request/useDraftValidation';
import { useWizardNavigation } from '../../../hooks/request/useWizardNavigation';
import { useRepeatGuard } from '../../../hooks/ui/useRepeatGuard';
import type { QuestionId, RequestDraft } from '../../../lib/request/draft';
import { getStepNumber, isAnswered, STEP_COUNT } from '../../../lib/request/draftNavigation';
import { MaterialChangesNotice } from '../../material/MaterialChangesNotice';
import { EdgeSwipeArea, Notice, Question, QuestionHeader, Screen } from '../../ui';
import { AddressStep } from './AddressStep';
import { AnswerChips } from './AnswerChips';
import { DatesStep } from './DatesStep';
import { MaterialsStep } from './MaterialsStep';
import { NextFooter } from './NextFooter';
import { PhotosStep } from './PhotosStep';
import { QuantityStep } from './QuantityStep';
import { ReviewStep } from './ReviewStep';
import { SpaceStep } from './SpaceStep';
import { SubmitFooter } from './SubmitFooter';
import { TasksStep } from './TasksStep';

function isQuantityQuestion(question: QuestionId): question is Category {
  return CATEGORIES.some((category) => category === question);
}

function StepContent({ draft, materials }: { draft: RequestDraft; materials: CurrentLines }): ReactElement {
  switch (draft.question) {
    case 'space':
      return <SpaceStep spaceType={draft.spaceType} />;
    case 'tasks':
      return <TasksStep draft={draft} />;
    case 'photos':
      return <PhotosStep draft={draft} />;
    case 'address':
      return <AddressStep address={draft.address} />;
    case 'dates':
      return <DatesStep draft={draft} />;
    case 'materials':
      return <MaterialsStep draft={draft} lines={materials.lines} />;
    case 'review':
      return <ReviewStep draft={draft} lines={materials.lines} />;
    default:
      return <QuantityStep draft={draft} category={draft.question} />;
  }
}

/** The eight steps on one screen. Only the current question is mounted. */
export function Wizard({
  draft,
  onSubmitted,
}: {
  draft: RequestDraft;
  onSubmitted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { question } = draft;
  const { direction, isFirstQuestion, goBack, close } = useWizardNavigation(draft);
  const materials = useCurrentLines(draft.materials);
  const isGuarded = useRepeatGuard(question);
  useDraftValidation(draft);

  const textKey = isQuantityQuestion(question) ? (`quantity.${question}` as const) : question;
  const maxCount = question === 'photos' ? LIMITS.photoCount : LIMITS.preferredDateCount;

  function renderFooter(): ReactElement | null {
    if (question === 'review')
      return (
        <SubmitFooter draft={draft} lines={materials.lines} isGuarded={isGuarded} onSubmitted={onSubmitted} />
      );
    const isSingleChoice = question === 'space' || (question === 'materials' && materials.lines.length === 0);
    return isSingleChoice && !isAnswered(draft, question) ? null : (
      <NextFooter draft={draft} lines={materials.lines} isGuarded={isGuarded} />
    );
  }

  return (
    <>
      <Screen
        header={
          <QuestionHeader
            step={getStepNumber(question)}
            stepCount={STEP_COUNT}
            onBack={goBack}
            onClose={close}
          />
        }
        footer={renderFooter()}
        scrollKey={question}
      >
        {question !== 'review' && <AnswerChips draft={draft} />}
        <Question
          key={question}
          direction={direction}
          title={t(`request.wizard.${textKey}.title`)}
          description={t(`request.wizard.${textKey}.description`, { max: maxCount })}
        >
          {draft.notices.map((notice) => (
            <Notice key={notice} tone="warning" text={t(`request.wizard.notice.${notice}`)} />
          ))}
          {(question === 'materials' || question === 'review') && (
            <MaterialChangesNotice changes={materials.changes} />
          )}
          <StepContent draft={draft} materials={materials} />
        </Question>
      </Screen>
      {!isFirstQuestion && <EdgeSwipeArea onSwipe={goBack} />}
    </>
  );
}
