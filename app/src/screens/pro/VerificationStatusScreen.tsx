import type { ProStatus } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionCard } from '../../components/notification/PushPermissionCard';
import { OwnRecordView } from '../../components/pro/OwnRecordView';
import { VerificationProgress } from '../../components/pro/VerificationProgress';
import { Button, Footer, Header, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useUser } from '../../hooks/core/useUser';
import { useProRecord } from '../../hooks/pro/useProRecord';

export function VerificationStatusScreen({ navigation }: ScreenProps<'VerificationStatus'>): ReactElement {
  const { t } = useTranslation();
  const resource = useProRecord(useUser().id);
  const status = getData(resource)?.profile.status;

  const openApplication = (): void => navigation.navigate('ProOnboarding');
  const buttons: Record<ProStatus, ReactElement> = {
    pending: <Button variant="outline" label={t('pro.verification.edit')} onPress={openApplication} />,
    verified: (
      <Button
        label={t('pro.verification.openFeed')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })}
      />
    ),
    rejected: <Button label={t('pro.verification.resubmit')} onPress={openApplication} />,
    suspended: (
      <Button
        variant="outline"
        label={t('pro.verification.getHelp')}
        onPress={() => navigation.navigate('Help')}
      />
    ),
  };

  return (
    <Screen
      header={<Header title={t('pro.verification.title')} />}
      footer={status && <Footer>{buttons[status]}</Footer>}
    >
      <OwnRecordView resource={resource}>
        {(record) => <VerificationProgress record={record} />}
      </OwnRecordView>
      {status === 'pending' && <PushPermissionCard reason="requests" />}
    </Screen>
  );
}
