import { getContactProblem, isRetryable, parseContact } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../../components/account/LegalLinks';
import { Button, Footer, Header, Question, Screen, TextField } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { describeError } from '../../lib/describeError';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const codeRequest = useRequestCode((sentAt, contact) => {
    if (navigation.isFocused()) navigation.navigate('SignInCode', { contact, sentAt });
  });

  const contact = parseContact(text);
  const inputError =
    isValidated && !contact ? t(`auth.signIn.problems.${getContactProblem(text)}`) : undefined;
  const requestError = codeRequest.error ? describeError(codeRequest.error) : undefined;
  const canRetry = Boolean(codeRequest.error) && isRetryable(codeRequest.error);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsValidated(false);
    if (codeRequest.error) codeRequest.reset();
  }

  function submit(): void {
    setIsValidated(true);
    if (contact && isOnline) codeRequest.run(contact);
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <Footer hint={isOnline ? null : t('common.offline.action')}>
          <Button
            label={t(canRetry ? 'common.retry' : 'auth.signIn.submit')}
            isDisabled={!isOnline}
            isLoading={codeRequest.isPending}
            onPress={submit}
          />
        </Footer>
      }
    >
      <Question title={t('auth.signIn.title')} description={t('auth.signIn.description')}>
        <TextField
          label={t('auth.signIn.label')}
          placeholder={t('auth.signIn.placeholder')}
          hint={t('auth.signIn.hint')}
          error={inputError ?? requestError}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submit}
          submitBehavior="submit"
          autoFocus
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Question>
      <LegalLinks />
    </Screen>
  );
}
