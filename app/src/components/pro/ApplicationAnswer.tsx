import { CATEGORIES, LICENSE_TYPES, LIMITS } from '@bulbit/domain';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isApplicationFieldValid,
  type ApplicationDraft,
  type ApplicationQuestion,
} from '../../lib/pro/applicationDraft';
import { translateToAll } from '../../lib/i18n';
import { PhotoField } from '../media/PhotoField';
import { ChoiceRow, Footnote, Notice, TextField } from '../ui';
import { ServiceAreaField } from './ServiceAreaField';

interface AnswerProps {
  draft: ApplicationDraft;
  onChange: (changes: Partial<ApplicationDraft>) => void;
  /** Called by the return key of a question with a single text field. */
  onSubmit?: () => void;
}

function LegalNameAnswer({ draft, onChange, onSubmit }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('pro.field.legalName')}
      autoComplete="name"
      lengthLimit={LIMITS.nameLength}
      value={draft.legalName}
      onChangeText={(legalName) => onChange({ legalName })}
      returnKeyType="next"
      onSubmitEditing={onSubmit}
    />
  );
}

function LicenseTypeAnswer({ draft, onChange }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {LICENSE_TYPES.map((licenseType) => (
        <ChoiceRow
          key={licenseType}
          illustration={`license_${licenseType}`}
          title={t(`pro.licenseType.${licenseType}.title`)}
          description={t(`pro.licenseType.${licenseType}.description`)}
          isSelected={draft.licenseType === licenseType}
          onPress={() => onChange({ licenseType })}
        />
      ))}
    </>
  );
}

function LicenseNumberAnswer({ draft, onChange, onSubmit }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const [wasBlurred, setWasBlurred] = useState(false);
  const isInvalid = wasBlurred && !isApplicationFieldValid('license_no', draft.licenseNumber);
  return (
    <TextField
      label={t('pro.field.licenseNumber')}
      placeholder={t(`pro.licenseType.${draft.licenseType ?? 'contractor'}.example`)}
      autoFocus={draft.licenseNumber === ''}
      autoCapitalize="characters"
      autoCorrect={false}
      lengthLimit={LIMITS.nameLength}
      error={isInvalid ? t('pro.onboarding.licenseNumberError') : undefined}
      value={draft.licenseNumber}
      onChangeText={(licenseNumber) => onChange({ licenseNumber })}
      returnKeyType="next"
      onSubmitEditing={onSubmit}
      onBlur={() => setWasBlurred(true)}
    />
  );
}

function BusinessAnswer({ draft, onChange }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const [isTypingNumber, setIsTypingNumber] = useState(false);
  const isInvalid = !isTypingNumber && !isApplicationFieldValid('registration_no', draft.registrationNumber);
  return (
    <>
      <TextField
        label={t('pro.field.businessName')}
        placeholder={t('pro.onboarding.businessNameExample')}
        autoFocus={draft.businessName === ''}
        lengthLimit={LIMITS.nameLength}
        value={draft.businessName}
        onChangeText={(businessName) => onChange({ businessName })}
      />
      <TextField
        isOptional
        label={t('pro.field.registrationNumber')}
        placeholder="123-45-67890"
        inputMode="numeric"
        error={isInvalid ? t('pro.onboarding.registrationNumberError') : undefined}
        value={draft.registrationNumber}
        onChangeText={(registrationNumber) => onChange({ registrationNumber })}
        onFocus={() => setIsTypingNumber(true)}
        onBlur={() => setIsTypingNumber(false)}
      />
    </>
  );
}

function LicensePhotoAnswer({ draft, onChange }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const label = translateToAll('pro.field.licensePhoto');
  return (
    <>
      <PhotoField
        kind="license"
        maxCount={1}
        slots={[{ label, illustration: `license_${draft.licenseType ?? 'contractor'}` }]}
        photoIds={draft.licensePhotoIds}
        onChange={(licensePhotoIds) => onChange({ licensePhotoIds })}
      />
      <Footnote icon="lock" text={t('pro.onboarding.licensePrivacy')} />
    </>
  );
}

function IdPhotoAnswer({ draft, onChange }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const label = translateToAll('pro.field.idPhoto');
  return (
    <>
      <Notice tone="warning" icon="eye-off" text={t('pro.onboarding.coverIdNumber')} />
      <PhotoField
        kind="identity"
        maxCount={1}
        slots={[{ label, illustration: 'id_card' }]}
        photoIds={draft.idPhotoIds}
        onChange={(idPhotoIds) => onChange({ idPhotoIds })}
      />
      <Footnote icon="lock" text={t('pro.onboarding.idPrivacy')} />
    </>
  );
}

function AreaAnswerField({ draft, onChange }: AnswerProps): ReactElement {
  return <ServiceAreaField value={draft.area} onChange={(area) => onChange({ area })} />;
}

function CategoriesAnswer({ draft, onChange }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {CATEGORIES.map((category) => (
        <ChoiceRow
          key={category}
          role="checkbox"
          illustration={`task_${category}`}
          title={t(`common.category.${category}`)}
          isSelected={draft.categories.includes(category)}
          onPress={() => onChange({ categories: xor(draft.categories, [category]) })}
        />
      ))}
    </>
  );
}

function IntroductionAnswer({ draft, onChange }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      isOptional
      label={t('pro.field.introduction')}
      placeholder={t('pro.onboarding.introductionExample')}
      hint={t('pro.maskingHint')}
      lengthLimit={LIMITS.noteLength}
      value={draft.introduction}
      onChangeText={(introduction) => onChange({ introduction })}
    />
  );
}

const ANSWERS: Record<ApplicationQuestion, (props: AnswerProps) => ReactElement> = {
  legalName: LegalNameAnswer,
  licenseType: LicenseTypeAnswer,
  licenseNumber: LicenseNumberAnswer,
  business: BusinessAnswer,
  licensePhoto: LicensePhotoAnswer,
  idPhoto: IdPhotoAnswer,
  area: AreaAnswerField,
  categories: CategoriesAnswer,
  introduction: IntroductionAnswer,
};

/** The inputs of one onboarding question. */
export function ApplicationAnswer({
  question,
  ...props
}: AnswerProps & { question: ApplicationQuestion }): ReactElement {
  const Answer = ANSWERS[question];
  return <Answer {...props} />;
}
