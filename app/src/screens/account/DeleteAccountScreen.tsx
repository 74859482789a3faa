import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockingJobList } from '../../components/account/BlockingJobList';
import {
  Button,
  Card,
  ConfirmSheet,
  Footer,
  Footnote,
  Header,
  HeroCard,
  ResourceView,
  Screen,
  Text,
  Timeline,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useBlockingJobs, useRequestDeletion } from '../../hooks/account/useDeletion';
import { getData } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useParty, useUser } from '../../hooks/core/useUser';
import { POLICY_VALUES } from '../../lib/account/policyValues';

const STAGES = ['now', 'grace', 'erasure'] as const;

function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const party = useParty();
  const steps = STAGES.map((stage) => ({
    title: t(`account.deletion.stages.${stage}`, POLICY_VALUES),
    description: t(`account.deletion.${party}.${stage}`),
    state: stage === 'now' ? ('current' as const) : ('upcoming' as const),
  }));
  return (
    <>
      <HeroCard>
        <Text variant="heading">{t('account.deletion.headline', POLICY_VALUES)}</Text>
        <Text color="textSecondary">{t('account.deletion.body')}</Text>
      </HeroCard>
      <Card>
        <Timeline steps={steps} />
      </Card>
      <Footnote icon="archive" text={t(`account.deletion.${party}.kept`)} />
      <Footnote icon="clock" text={t(`account.deletion.${party}.delay`, POLICY_VALUES)} />
    </>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSuspended = useUser().suspended_at !== null;
  const blockingJobs = useBlockingJobs();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useRequestDeletion(() => {
    setIsConfirming(false);
    // Every other account gets a new navigator when it becomes restricted.
    if (isSuspended && navigation.isFocused()) navigation.goBack();
  });

  const footer = getData(blockingJobs)?.length === 0 && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <Button
        variant="danger"
        label={t('account.deletion.request')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('account.deletion.title')} />} footer={footer}>
      <ResourceView resource={blockingJobs}>
        {(jobs) => (jobs.length > 0 ? <BlockingJobList jobs={jobs} /> : <DeletionSummary />)}
      </ResourceView>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('account.deletion.confirmTitle')}
          description={t('account.deletion.confirmBody')}
          confirmLabel={t('account.deletion.confirm')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.run()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
