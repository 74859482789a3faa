import { proMachine } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicationAnswer } from '../../components/pro/ApplicationAnswer';
import { ApplicationReview } from '../../components/pro/ApplicationReview';
import { VerificationProgress } from '../../components/pro/VerificationProgress';
import {
  Button,
  EdgeSwipeArea,
  Footer,
  FormSkeleton,
  Header,
  Question,
  QuestionHeader,
  ResourceView,
  Screen,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import { useApplication, type Application } from '../../hooks/pro/useApplication';
import { useProRecord } from '../../hooks/pro/useProRecord';
import { APPLICATION_STEPS, type ApplicationQuestion, type ProRecord } from '../../lib/pro/applicationDraft';

function QuestionFooter({
  application,
  question,
}: {
  application: Application;
  question: ApplicationQuestion;
}): ReactElement {
  const { t } = useTranslation();
  const isUnanswered = application.unansweredQuestions.includes(question);
  return (
    <Footer hint={isUnanswered ? t(`pro.question.${question}.missing`) : null}>
      <Button
        label={t(application.draft.hasReachedReview ? 'common.done' : 'common.next')}
        haptic="step"
        isDisabled={isUnanswered}
        onPress={application.goForward}
      />
    </Footer>
  );
}

function SubmitFooter({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { unansweredQuestions, uploadStatus } = application;
  const [unanswered] = unansweredQuestions;

  if (unanswered) {
    return (
      <Footer hint={t(`pro.question.${unanswered}.missing`)}>
        <Button label={t('pro.onboarding.answerMissing')} onPress={() => application.goToStep(unanswered)} />
      </Footer>
    );
  }

  function getHint(): string | null {
    if (!isOnline) return t('common.offline.action');
    return uploadStatus === 'done' ? null : t(`pro.onboarding.upload.${uploadStatus}`);
  }
  const hint = getHint();

  return (
    <Footer hint={hint}>
      <Button
        label={t('pro.onboarding.submit')}
        isDisabled={hint !== null}
        isLoading={application.isSubmitting}
        onPress={application.submit}
      />
    </Footer>
  );
}

function ApplicationFlow({ record }: { record: ProRecord | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication(record);
  const { draft, direction } = application;
  const { step } = draft;
  const hasPreviousStep = step !== (draft.hasReachedReview ? 'review' : APPLICATION_STEPS[0]);
  return (
    <>
      <Screen
        scrollKey={step}
        header={
          <QuestionHeader
            step={APPLICATION_STEPS.indexOf(step) + 1}
            stepCount={APPLICATION_STEPS.length}
            onBack={application.goBack}
            onClose={navigation.goBack}
          />
        }
        footer={
          step === 'review' ? (
            <SubmitFooter application={application} />
          ) : (
            <QuestionFooter application={application} question={step} />
          )
        }
      >
        <Question
          key={step}
          title={t(`pro.question.${step}.title`)}
          description={t(`pro.question.${step}.description`)}
          direction={direction}
        >
          {step === 'review' ? (
            <ApplicationReview application={application} record={record} />
          ) : (
            <ApplicationAnswer
              question={step}
              draft={draft}
              onChange={application.updateDraft}
              onSubmit={application.unansweredQuestions.includes(step) ? undefined : application.goForward}
            />
          )}
        </Question>
      </Screen>
      {hasPreviousStep && <EdgeSwipeArea onSwipe={application.goBack} />}
    </>
  );
}

export function ProOnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const resource = useProRecord(useUser().id);
  if (
    resource.status === 'ready' &&
    (!resource.data || proMachine.canApply(resource.data.profile.status, 'resubmit', 'pro'))
  ) {
    return <ApplicationFlow record={resource.data} />;
  }
  return (
    <Screen header={<Header title={t('pro.verification.title')} />}>
      <ResourceView resource={resource} skeleton={<FormSkeleton />}>
        {(record) => <VerificationProgress record={record} />}
      </ResourceView>
    </Screen>
  );
}
