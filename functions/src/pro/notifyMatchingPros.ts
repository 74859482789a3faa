import {
  collections,
  findQuoteRefusalReason,
  isAccountActive,
  isInServiceArea,
  paths,
  type ServiceArea,
  type WorkRequest,
} from '@bulbit/domain';
import { filterAsync } from 'es-toolkit';

import type { Dependencies } from '../core/dependencies';
import { listPages } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';

async function isRecipient(
  { database, clock }: Dependencies,
  area: ServiceArea,
  request: WorkRequest,
): Promise<boolean> {
  if (!isInServiceArea(area, request)) return false;
  const [profile, user, block] = await Promise.all([
    database.find(paths.pro(area.id)),
    database.find(paths.user(area.id)),
    database.find(paths.block(request.customer_id, area.id)),
  ]);
  if (!profile || !isAccountActive(user) || block) return false;
  return findQuoteRefusalReason({ profile, area }, request, clock.getTime()) === null;
}

/** Notifies every professional who can quote on `request`, one page of service areas at a time. */
export async function notifyMatchingPros(dependencies: Dependencies, request: WorkRequest): Promise<void> {
  const pages = listPages(dependencies.database, {
    collection: collections.serviceAreas,
    where: [
      ['min_lat', '<=', request.lat],
      ['max_lat', '>=', request.lat],
      ['min_lng', '<=', request.lng],
      ['max_lng', '>=', request.lng],
    ],
    sortFields: ['min_lat', 'max_lat', 'min_lng', 'max_lng'],
  });
  for await (const areas of pages) {
    const recipients = await filterAsync(areas, (area) => isRecipient(dependencies, area, request));
    if (recipients.length === 0) continue;
    await runTransaction(dependencies, (transaction) => {
      for (const { id } of recipients) {
        notifyUser(transaction, { userId: id, event: 'request_nearby', refId: request.id, subject: request });
      }
    });
  }
}
