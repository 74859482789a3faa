import { nameSchema, SIGN_UP_ROLES, type SignUpRole } from '@bulbit/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CONSENTS, ConsentList, type Consent } from '../../components/auth/ConsentList';
import { NameField } from '../../components/auth/NameField';
import {
  Button,
  ChoiceTile,
  ConfirmSheet,
  Footer,
  Question,
  QuestionHeader,
  Screen,
} from '../../components/ui';
import { useCancelSignUp, useSignUp } from '../../hooks/auth/useSignUp';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';

const STEPS = ['role', 'name', 'consent'] as const;

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signUp = useSignUp();
  const cancelSignUp = useCancelSignUp();
  const [{ index, direction }, setPosition] = useState<{ index: number; direction: 1 | -1 }>({
    index: 0,
    direction: 1,
  });
  const [role, setRole] = useState<SignUpRole | null>(null);
  const [name, setName] = useState('');
  const [isNameValidated, setIsNameValidated] = useState(false);
  const [consents, setConsents] = useState<Consent[]>([]);
  const [isLeaving, setIsLeaving] = useState(false);
  const step = STEPS[index];
  const hasAllConsents = consents.length === CONSENTS.length;

  function moveStep(offset: 1 | -1): void {
    Keyboard.dismiss();
    setPosition({ index: index + offset, direction: offset });
  }

  function submitName(): void {
    setIsNameValidated(true);
    if (nameSchema.safeParse(name).success) moveStep(1);
  }

  const goBack = (): void => (index === 0 ? setIsLeaving(true) : moveStep(-1));
  useAndroidBack(goBack, useIsFocused());

  const consentHint = hasAllConsents ? null : t('auth.consent.missing');
  const footer =
    step === 'consent' ? (
      <Footer hint={isOnline ? consentHint : t('common.offline.action')}>
        <Button
          label={t('auth.consent.submit')}
          isDisabled={!hasAllConsents || !isOnline}
          isLoading={signUp.isPending}
          onPress={() => role && signUp.run({ role, name })}
        />
      </Footer>
    ) : (
      <Footer hint={role === null ? t('auth.role.missing') : null}>
        <Button
          label={t('common.next')}
          haptic="step"
          isDisabled={role === null}
          onPress={step === 'name' ? submitName : () => moveStep(1)}
        />
      </Footer>
    );

  return (
    <Screen
      scrollKey={step}
      header={
        <QuestionHeader
          step={index + 1}
          stepCount={STEPS.length}
          onBack={goBack}
          onClose={() => setIsLeaving(true)}
        />
      }
      footer={footer}
    >
      {step === 'role' && (
        <Question title={t('auth.role.title')} description={t('auth.role.description')} direction={direction}>
          {SIGN_UP_ROLES.map((option) => (
            <ChoiceTile
              key={option}
              illustration={`role_${option}`}
              title={t(`auth.role.${option}.title`)}
              description={t(`auth.role.${option}.description`)}
              isSelected={role === option}
              onPress={() => setRole(option)}
            />
          ))}
        </Question>
      )}
      {step === 'name' && role && (
        <Question
          title={t('auth.name.title')}
          description={t(`auth.name.description.${role}`)}
          direction={direction}
        >
          <NameField
            value={name}
            onChangeText={setName}
            onSubmit={submitName}
            isValidated={isNameValidated}
          />
        </Question>
      )}
      {step === 'consent' && (
        <Question title={t('auth.consent.title')} description={t('auth.consent.description')}>
          <ConsentList acceptedConsents={consents} onChange={setConsents} />
        </Question>
      )}
      {isLeaving && (
        <ConfirmSheet
          title={t('auth.leave.title')}
          description={t('auth.leave.description')}
          confirmLabel={t('auth.signOut.label')}
          isLoading={cancelSignUp.isPending}
          worksOffline
          onConfirm={() => cancelSignUp.run()}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
}
