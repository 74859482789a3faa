import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteForm } from '../../components/pro/QuoteForm';
import { QuoteFormSkeleton } from '../../components/pro/QuoteFormSkeleton';
import { RequestPlaceholder } from '../../components/pro/RequestPlaceholder';
import { Button, CountingAmount, Footer, Header, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useQuotableRequest, type QuotableRequest } from '../../hooks/pro/useQuotableRequest';
import { useQuoteEditor } from '../../hooks/pro/useQuoteEditor';
import { formatKrw } from '../../lib/format';

function LoadedEditor({ view }: { view: QuotableRequest }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useQuoteEditor(view);

  function getDisabledReason(): string | null {
    if (view.refusal_reason) return t(`errors.${view.refusal_reason}`);
    if (editor.problem) return t(`pro.editor.problem.${editor.problem}`);
    return isOnline ? null : t('common.offline.action');
  }
  const disabledReason = getDisabledReason();

  return (
    <Screen
      header={<Header title={t('pro.editor.title')} />}
      footer={
        <Footer
          hint={
            disabledReason ??
            t('pro.editor.net', { net: formatKrw(editor.netKrw), percent: view.fee_percent })
          }
        >
          <Button
            label={t('pro.editor.send')}
            detail={<CountingAmount krw={editor.totalKrw} size="small" />}
            isDisabled={disabledReason !== null}
            isLoading={editor.isSending}
            onPress={editor.send}
          />
        </Footer>
      }
    >
      <QuoteForm request={view.request} editor={editor} />
    </Screen>
  );
}

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const resource = useQuotableRequest(route.params.requestId);
  if (resource.status === 'ready') return <LoadedEditor view={resource.data} />;
  return (
    <Screen header={<Header title={t('pro.editor.title')} />}>
      <RequestPlaceholder resource={resource} skeleton={<QuoteFormSkeleton />} />
    </Screen>
  );
}
