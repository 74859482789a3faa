import {
  collections,
  isInServiceArea,
  paths,
  type DocumentQuery,
  type ServiceArea,
  type WorkRequest,
} from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { runTransaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { findObstacleOrBlock } from './coverage';

const PAGE_SIZE = 100;
const BOX_FIELDS = ['min_lat', 'max_lat', 'min_lng', 'max_lng'] as const;

/** Selects the service areas whose bounding box contains the request. */
function getAreaQuery({ lat, lng }: WorkRequest, last: ServiceArea | undefined): DocumentQuery<ServiceArea> {
  return {
    collection: collections.serviceAreas,
    where: [
      ['min_lat', '<=', lat],
      ['max_lat', '>=', lat],
      ['min_lng', '<=', lng],
      ['max_lng', '>=', lng],
    ],
    orderBy: [...BOX_FIELDS.map((field) => [field, 'asc'] as const), ['__name__', 'asc']],
    startAfter: last && [...BOX_FIELDS.map((field) => last[field]), last.id],
    limit: PAGE_SIZE,
  };
}

async function isRecipient(
  { database, clock }: Dependencies,
  area: ServiceArea,
  request: WorkRequest,
): Promise<boolean> {
  if (!isInServiceArea(area, request)) return false;
  const profile = await database.find(paths.pro(area.id));
  if (!profile || (await findObstacleOrBlock(database, { profile, area }, request, clock.getTime())))
    return false;
  const user = await database.find(paths.user(area.id));
  return user !== null && user.deletion_requested_at === null && user.suspended_at === null;
}

/** Notifies every professional who can quote on `request`, one page of service areas at a time. */
export async function notifyMatchingPros(dependencies: Dependencies, request: WorkRequest): Promise<void> {
  let areas: ServiceArea[] = [];
  do {
    areas = await dependencies.database.list(getAreaQuery(request, areas.at(-1)));
    const matches = await Promise.all(areas.map((area) => isRecipient(dependencies, area, request)));
    const recipients = areas.filter((_, index) => matches[index]);
    if (recipients.length === 0) continue;
    await runTransaction(dependencies, (transaction) => {
      for (const { id } of recipients) {
        notifyUser(transaction, { userId: id, event: 'request_nearby', refId: request.id, subject: request });
      }
    });
  } while (areas.length === PAGE_SIZE);
}
