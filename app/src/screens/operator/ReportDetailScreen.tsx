import { getReportDecisions, reportMachine, type ReportDecision } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportFacts } from '../../components/operator/ReportFacts';
import { Button, Footer, Header, ReasonSheet, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useReport, useResolveReport } from '../../hooks/operator/useReports';

const BUTTON_VARIANTS = { hide: 'primary', suspend: 'outline', dismiss: 'plain' } as const;

export function ReportDetailScreen({ navigation, route }: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const isOnline = useIsOnline();
  const resource = useReport(reportId);
  const [decision, setDecision] = useState<ReportDecision | null>(null);
  const resolve = useResolveReport(() => {
    setDecision(null);
    if (navigation.isFocused()) navigation.goBack();
  });

  const report = getData(resource);
  const footer = report && reportMachine.canApply(report.status, 'resolve', 'operator') && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      {getReportDecisions(report).map((option) => (
        <Button
          key={option}
          variant={BUTTON_VARIANTS[option]}
          endIcon={null}
          label={t(`operator.detail.action.${option}`)}
          isDisabled={!isOnline}
          onPress={() => setDecision(option)}
        />
      ))}
    </Footer>
  );

  return (
    <Screen header={<Header title={t('operator.detail.title')} />} footer={footer}>
      <ResourceView resource={resource}>{(data) => <ReportFacts report={data} />}</ResourceView>
      {decision && (
        <ReasonSheet
          title={t(`operator.detail.action.${decision}`)}
          description={t(`operator.detail.effect.${decision}`)}
          reasonLabel={t('operator.detail.reason')}
          confirmLabel={t(`operator.detail.action.${decision}`)}
          isDestructive={decision !== 'dismiss'}
          isLoading={resolve.isPending}
          onConfirm={(reason) => resolve.run({ report_id: reportId, decision, reason })}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
}
