import { DURATIONS_MS, formatContact, SECOND_MS } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeBoxes } from '../../components/auth/CodeBoxes';
import {
  Button,
  Card,
  Column,
  FieldError,
  Footer,
  Footnote,
  Header,
  IconTile,
  ItemRow,
  Question,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useCodeVerification } from '../../hooks/auth/useCodeVerification';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useNow } from '../../hooks/core/useNow';
import { describeError } from '../../lib/describeError';
import { formatCountdown } from '../../lib/format';
import { showToast } from '../../lib/toast';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { contact } = route.params;
  const isOnline = useIsOnline();
  const [sentAt, setSentAt] = useState(route.params.sentAt);
  const verification = useCodeVerification(contact);
  const resend = useRequestCode((resentAt) => {
    setSentAt(resentAt);
    verification.reset();
    showToast({ kind: 'success', text: t('auth.code.resent') });
  });

  const elapsedMs = Math.max(0, useNow(SECOND_MS) - sentAt);
  const resendInMs = DURATIONS_MS.codeResendDelay - elapsedMs;
  const validForMs = DURATIONS_MS.codeLifetime - elapsedMs;
  const needsNewCode = verification.isCodeInvalidated || validForMs <= 0;
  const errorMessage = verification.errorMessage ?? (needsNewCode ? t('errors.code_expired') : null);
  const { retry } = verification;

  const footer = (retry !== null || resendInMs <= 0) && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      {retry && <Button label={t('common.retry')} isDisabled={!isOnline} onPress={retry} />}
      {resendInMs <= 0 && (
        <Button
          label={t('auth.code.resend')}
          variant={needsNewCode ? 'primary' : 'outline'}
          isDisabled={!isOnline || verification.isPending}
          isLoading={resend.isPending}
          onPress={() => resend.run(contact)}
        />
      )}
    </Footer>
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <Question title={t('auth.code.title')}>
        <CodeBoxes
          digits={verification.digits}
          isInvalid={errorMessage !== null}
          onChangeText={verification.changeText}
        />
        <Column gap="sm">
          {errorMessage && <FieldError message={errorMessage} />}
          {Boolean(resend.error) && <FieldError message={describeError(resend.error)} />}
          {!needsNewCode && (
            <Row wrap>
              <Text variant="secondary" color="textSecondary">
                {t(verification.isPending ? 'auth.code.checking' : 'auth.code.validFor')}
              </Text>
              {!verification.isPending && <Text variant="mono">{formatCountdown(validForMs)}</Text>}
            </Row>
          )}
        </Column>
        <Card>
          <ItemRow
            leading={<IconTile name={contact.kind === 'phone' ? 'smartphone' : 'mail'} />}
            title={formatContact(contact)}
            description={t(`auth.code.sentTo.${contact.kind}`)}
            trailing={
              <Button
                size="small"
                variant="link"
                label={t('common.change')}
                accessibilityLabel={t(`auth.code.change.${contact.kind}`)}
                onPress={navigation.goBack}
              />
            }
          />
        </Card>
        {resendInMs > 0 && (
          <Footnote
            icon="clock"
            text={t('auth.code.resendIn', { seconds: Math.ceil(resendInMs / SECOND_MS) })}
          />
        )}
        <Footnote text={t(`auth.code.help.${contact.kind}`)} />
      </Question>
    </Screen>
  );
}
