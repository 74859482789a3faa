import type { Job, RequestContact, WorkRequest } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { useJobRecords } from '../../hooks/job/useJob';
import { restoreMaskedText } from '../../lib/request/details';
import { PayoutBreakdown } from '../payout/PayoutBreakdown';
import { QuoteTable } from '../quote/QuoteTable';
import { RequestFacts } from '../request/RequestFacts';
import { Card, CardsSkeleton, ResourceView, SectionTitle } from '../ui';
import { JobPhotos } from './JobPhotos';
import { JobReceipt } from './JobReceipt';

function RequestSection({
  request,
  contact,
}: {
  request: WorkRequest;
  contact?: RequestContact | null;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('job.requestTitle')} />
      <RequestFacts
        request={{
          ...(contact ? restoreMaskedText(request, contact) : request),
          // The photos are shown above, and the customer can drop materials before paying.
          photo_keys: [],
          materials: request.acceptance?.materials ?? [],
        }}
      />
    </>
  );
}

/** The photos, the money and the request of a job, as far as the user's role may see them. */
export function JobRecordSections({
  job,
  contact,
}: {
  job: Job;
  contact?: RequestContact | null;
}): ReactElement {
  const { t } = useTranslation();
  const isPro = useUser().role === 'pro';
  // Until the work is done, the professional needs the request more than the amounts.
  const isRequestFirst = isPro && (job.status === 'scheduled' || job.status === 'in_progress');
  return (
    <ResourceView resource={useJobRecords(job)} skeleton={<CardsSkeleton cardCount={2} />}>
      {({ request, quote, order, payout }) => {
        const requestSection = request && <RequestSection request={request} contact={contact} />;
        return (
          <>
            <JobPhotos beforeKeys={request?.photo_keys ?? []} afterKeys={job.after_photo_keys} />
            {isRequestFirst && requestSection}
            <SectionTitle title={t(isPro ? 'job.receipt.quoteTitle' : 'job.receipt.title')} />
            {quote && <QuoteTable quote={quote} />}
            {payout && (
              <Card>
                <PayoutBreakdown payout={payout} />
              </Card>
            )}
            {!isPro && <JobReceipt job={job} order={order} />}
            {!isRequestFirst && requestSection}
          </>
        );
      }}
    </ResourceView>
  );
}
