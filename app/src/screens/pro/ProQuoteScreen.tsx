import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnQuoteActions } from '../../components/pro/OwnQuoteActions';
import { OwnQuoteSummary } from '../../components/pro/OwnQuoteSummary';
import { Header, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useOwnQuote } from '../../hooks/pro/useOwnQuote';

export function ProQuoteScreen({ route }: ScreenProps<'ProQuote'>): ReactElement {
  const { t } = useTranslation();
  const resource = useOwnQuote(route.params.quoteId);
  const ownQuote = getData(resource);
  return (
    <Screen
      header={<Header title={t('pro.quote.title')} />}
      footer={ownQuote && <OwnQuoteActions {...ownQuote} />}
    >
      <ResourceView resource={resource}>{(data) => <OwnQuoteSummary {...data} />}</ResourceView>
    </Screen>
  );
}
