import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantDetails } from '../../components/pro/ApplicantDetails';
import { DecisionActions } from '../../components/pro/DecisionActions';
import { CardsSkeleton, Header, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useProRecord } from '../../hooks/pro/useProRecord';

export function VerificationDetailScreen({ route }: ScreenProps<'VerificationDetail'>): ReactElement {
  const { t } = useTranslation();
  const resource = useProRecord(route.params.proId);
  const record = getData(resource);
  return (
    <Screen
      header={<Header title={t('pro.queue.detailTitle')} />}
      footer={record && <DecisionActions record={record} />}
    >
      <ResourceView resource={resource} skeleton={<CardsSkeleton />}>
        {(data) => <ApplicantDetails record={data} />}
      </ResourceView>
    </Screen>
  );
}
