import { submitProApplicationContract } from '@bulbit/domain';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { playHaptic } from '../../lib/haptics';
import {
  APPLICATION_STEPS,
  createApplicationDraft,
  listUnansweredQuestions,
  removeDeletedIdPhoto,
  buildAreaInput,
  type ApplicationDraft,
  type ApplicationQuestion,
  type ApplicationStep,
  type ProRecord,
} from '../../lib/pro/applicationDraft';
import { useApplicationDraftStore } from '../../stores/pro/applicationDraft';
import { useCallable } from '../core/useCallable';
import { useUser } from '../core/useUser';
import { usePhotoUploads } from '../media/usePhotoUploads';
import { useAndroidBack } from '../ui/useAndroidBack';

export interface Application {
  draft: ApplicationDraft;
  direction: 1 | -1;
  unansweredQuestions: ApplicationQuestion[];
  uploadStatus: 'uploading' | 'failed' | 'done';
  isSubmitting: boolean;
  updateDraft: (changes: Partial<ApplicationDraft>) => void;
  goToStep: (step: ApplicationStep) => void;
  goForward: () => void;
  goBack: () => void;
  submit: () => void;
}

/** The onboarding flow. `record` is the earlier application, for a resubmission or a license change. */
export function useApplication(record: ProRecord | null): Application {
  const navigation = useNavigation();
  const user = useUser();
  const savedDraft = useApplicationDraftStore((state) => state.draft);
  const draft = savedDraft
    ? removeDeletedIdPhoto(savedDraft, record)
    : createApplicationDraft(user.display_name, record);
  const [direction, setDirection] = useState<1 | -1>(1);
  const licenseUploads = usePhotoUploads(draft.licensePhotoIds);
  const idUploads = usePhotoUploads(draft.idPhotoIds);
  const uploads = [licenseUploads, idUploads];
  const stepIndex = APPLICATION_STEPS.indexOf(draft.step);

  const submitApplication = useCallable(submitProApplicationContract, {
    onSuccess() {
      playHaptic('success');
      for (const upload of uploads) upload.release();
      useApplicationDraftStore.setState({ draft: null });
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('VerificationStatus'));
    },
  });

  function updateDraft(changes: Partial<ApplicationDraft>): void {
    useApplicationDraftStore.setState((state) => ({ draft: { ...(state.draft ?? draft), ...changes } }));
  }

  function goToStep(step: ApplicationStep): void {
    setDirection(APPLICATION_STEPS.indexOf(step) < stepIndex ? -1 : 1);
    updateDraft({ step, hasReachedReview: draft.hasReachedReview || step === 'review' });
  }

  function getPreviousStep(): ApplicationStep | undefined {
    if (!draft.hasReachedReview) return APPLICATION_STEPS[stepIndex - 1];
    return draft.step === 'review' ? undefined : 'review';
  }

  function goBack(): void {
    const previousStep = getPreviousStep();
    if (previousStep) goToStep(previousStep);
    else navigation.goBack();
  }
  useAndroidBack(goBack, useIsFocused());

  function submit(): void {
    const area = buildAreaInput(draft.area);
    const licenseKey = licenseUploads.keys?.[0];
    const idKey = idUploads.keys?.[0];
    if (!area || !draft.licenseType || !licenseKey || !idKey) return;
    submitApplication.run({
      legal_name: draft.legalName,
      business_name: draft.businessName,
      license_type: draft.licenseType,
      license_no: draft.licenseNumber,
      registration_no: draft.registrationNumber,
      license_doc_key: licenseKey,
      id_doc_key: idKey,
      area,
      categories: draft.categories,
      introduction: draft.introduction,
    });
  }

  function getUploadStatus(): Application['uploadStatus'] {
    if (uploads.some(({ hasFailed, missingIds }) => hasFailed || missingIds.length > 0)) return 'failed';
    return uploads.some(({ keys }) => keys === null) ? 'uploading' : 'done';
  }

  return {
    draft,
    direction,
    unansweredQuestions: listUnansweredQuestions(draft),
    uploadStatus: getUploadStatus(),
    isSubmitting: submitApplication.isPending,
    updateDraft,
    goToStep,
    goForward: () =>
      goToStep(draft.hasReachedReview ? 'review' : (APPLICATION_STEPS[stepIndex + 1] ?? 'review')),
    goBack,
    submit,
  };
}
