import {
  CATEGORIES,
  collections,
  findQuoteRefusalReason,
  getNearbyRequestContract,
  LIMITS,
  listFeedContract,
  paths,
  Refusal,
  convertToNearbyRequest,
  type Category,
  type DocumentQuery,
  type FeedCursor,
  type NearbyRequest,
  type ServiceArea,
  type WorkRequest,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { getBlockersCollection } from '../operator/blocks';
import { findRefusalReasonWithBlock, getCoverage } from './coverage';

/** A circle covers π/4 of its bounding box, so this many candidates give one row on average. */
const CANDIDATES_PER_ROW = 4 / Math.PI;
const MIN_BATCH_SIZE = 5;
const MAX_BATCH_SIZE = 100;
/**
 * Firestore runs one scan for each value of `array-contains-any`. A filter with more values excludes so few
 * requests that one unfiltered scan is cheaper, and the matching rule drops them.
 */
const MAX_FILTER_CATEGORY_COUNT = CATEGORIES.length - 2;
/** Past this number a blocker's request is listed, and `getNearbyRequest` still refuses it. */
const MAX_BLOCKER_COUNT = 100;

/** Selects the newest listed requests in the area's bounding box. */
function getCandidateQuery(
  area: ServiceArea,
  categories: Category[],
  cursor: FeedCursor | null,
  limit: number,
): DocumentQuery<WorkRequest> {
  const hasFilter = categories.length <= MAX_FILTER_CATEGORY_COUNT;
  return {
    collection: collections.requests,
    where: [
      ['is_listed', '==', true],
      ...(hasFilter ? [['categories', 'array-contains-any', categories] as const] : []),
      ['lat', '>=', area.min_lat],
      ['lat', '<=', area.max_lat],
      ['lng', '>=', area.min_lng],
      ['lng', '<=', area.max_lng],
    ],
    // Firestore sorts by every range field. The unique `id` precedes them, so the cursor needs no position.
    orderBy: [
      ['created_at', 'desc'],
      ['id', 'desc'],
      ['lat', 'desc'],
      ['lng', 'desc'],
    ],
    startAfter: cursor ? [cursor.created_at, cursor.id] : undefined,
    limit,
  };
}

/** The minimum doubles after the first refill, so that a long run of rejected candidates takes few round trips. */
function getBatchSize(missingCount: number, batchIndex: number): number {
  const minSize = Math.min(MAX_BATCH_SIZE, MIN_BATCH_SIZE * 2 ** Math.max(0, batchIndex - 1));
  return Math.max(minSize, Math.ceil(missingCount * CANDIDATES_PER_ROW));
}

export const listFeed = defineCallable(listFeedContract, async (input, { database, clock, user }) => {
  const [coverage, blockers] = await Promise.all([
    getCoverage(database, user.id),
    database.list({ collection: getBlockersCollection(user.id), limit: MAX_BLOCKER_COUNT }),
  ]);
  if (coverage.profile.status !== 'verified') throw new Refusal('pro_not_verified');
  const categories = coverage.profile.categories.filter(
    (category) => !input.category || category === input.category,
  );
  if (categories.length === 0) return { requests: [], next_cursor: null };

  const now = clock.getTime();
  const requests: NearbyRequest[] = [];
  let cursor = input.cursor ?? null;
  for (let batchIndex = 0; ; batchIndex += 1) {
    const batchSize = getBatchSize(LIMITS.pageSize - requests.length, batchIndex);
    const candidates = await database.list(getCandidateQuery(coverage.area, categories, cursor, batchSize));
    for (const candidate of candidates) {
      cursor = { created_at: candidate.created_at, id: candidate.id };
      const isBlocked = blockers.some(({ id }) => id === candidate.customer_id);
      if (!isBlocked && findQuoteRefusalReason(coverage, candidate, now) === null) {
        requests.push(convertToNearbyRequest(coverage, candidate));
      }
      if (requests.length === LIMITS.pageSize) return { requests, next_cursor: cursor };
    }
    if (candidates.length < batchSize) return { requests, next_cursor: null };
  }
});

export const getNearbyRequest = defineCallable(getNearbyRequestContract, async (input, context) => {
  const { database, clock, settings, user } = context;
  const [coverage, request] = await Promise.all([
    getCoverage(database, user.id),
    database.find(paths.request(input.request_id)),
  ]);
  if (!request) throw new Refusal('not_found');
  const refusalReason = await findRefusalReasonWithBlock(database, coverage, request, clock.getTime());
  if (refusalReason && !request.quoted_pro_ids.includes(user.id)) throw new Refusal(refusalReason);
  return {
    request: convertToNearbyRequest(coverage, request),
    refusal_reason: refusalReason,
    fee_percent: settings.platformFeePercent,
  };
});
