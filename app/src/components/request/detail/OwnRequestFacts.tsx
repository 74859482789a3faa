import { formatAddress, paths, type WorkRequest } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '../../../hooks/core/resource';
import { useLiveDocument } from '../../../hooks/core/useLiveData';
import { getLanguage } from '../../../lib/i18n';
import { restoreMaskedText } from '../../../lib/request/details';
import { Footnote } from '../../ui';
import { RequestFacts } from '../RequestFacts';

/** The facts as their customer wrote them. Until the private document loads, the masked ones show. */
export function OwnRequestFacts({ request }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation();
  const contact = getData(useLiveDocument(paths.requestContact(request.id)));
  if (!contact) return <RequestFacts request={request} />;

  const isAwaitingPayment = ['open', 'quoted', 'accepted'].includes(request.status);
  return (
    <>
      <RequestFacts
        request={restoreMaskedText(request, contact)}
        address={formatAddress(contact.address, getLanguage())}
      />
      {isAwaitingPayment && <Footnote icon="lock" text={t('request.detail.masked')} />}
    </>
  );
}
