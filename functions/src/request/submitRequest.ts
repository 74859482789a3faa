import {
  collections,
  DAY_MS,
  DURATIONS_MS,
  isPreferredDateAllowed,
  LIMITS,
  OPEN_REQUEST_STATUSES,
  paths,
  Refusal,
  submitRequestContract,
  type Address,
  type District,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { findOwnedDocument } from '../core/ownership';
import { consumeRateLimit, getRateLimitPath } from '../core/rateLimit';
import { runTransaction, type Transaction } from '../core/transaction';
import { priceMaterials } from '../material/priceMaterials';
import { getMaterialPaths } from '../material/stock';
import { attachMedia } from '../media/attachMedia';
import { getMediaPath } from '../media/mediaRecord';
import { notifyMatchingPros } from '../pro/notifyMatchingPros';
import { buildRequestDocuments } from './buildRequestDocuments';

/**
 * Professionals read the district's name before payment and are matched by the position, so the name comes
 * from the table and not the caller, and the two must agree.
 */
async function lookUpDistrict(address: Address): Promise<District> {
  const { getDistrict, isNearDistrict } = await import('../location/geocoder');
  const option = getDistrict(address.district.code);
  if (!option || option.level === 'province' || !isNearDistrict(address, option)) {
    throw new Refusal('request_district_unknown');
  }
  return option.district;
}

const MAX_UNEXPIRED_REQUEST_COUNT = LIMITS.requestsPerDay * (DURATIONS_MS.requestLifetime / DAY_MS);

function getRateLimitKey(customerId: string): string {
  return `request:${customerId}`;
}

/** Every submission writes the customer's rate-limit document, which serializes the open-request count. */
async function enforceRequestLimits(transaction: Transaction, customerId: string): Promise<void> {
  await consumeRateLimit(transaction, {
    key: getRateLimitKey(customerId),
    maxCount: LIMITS.requestsPerDay,
    windowMs: DAY_MS,
    reason: 'daily_request_limit',
  });
  // A customer has few recent requests, and an `in` filter on the status would run one scan for each value.
  const recentRequests = await transaction.list({
    collection: collections.requests,
    where: [
      ['customer_id', '==', customerId],
      ['expires_at', '>', transaction.now],
    ],
    limit: MAX_UNEXPIRED_REQUEST_COUNT,
  });
  const openRequests = recentRequests.filter(({ status }) => OPEN_REQUEST_STATUSES.includes(status));
  if (openRequests.length >= LIMITS.openRequestCount) {
    throw new Refusal('too_many_open_requests', { max_count: LIMITS.openRequestCount });
  }
}

export const submitRequest = defineCallable(submitRequestContract, async (input, context) => {
  const { request_id } = input;
  const customer = context.user;
  const district = await lookUpDistrict(input.address);

  await runTransaction(context, async (transaction) => {
    const { now } = transaction;
    await transaction.prefetch([
      paths.request(request_id),
      getRateLimitPath(getRateLimitKey(customer.id)),
      ...getMaterialPaths(input.materials),
      ...input.photo_keys.map(getMediaPath),
    ]);
    if (await findOwnedDocument(transaction, paths.request(request_id), 'customer_id', customer)) return;

    if (!input.preferred_dates.every((date) => isPreferredDateAllowed(date, now))) {
      throw new Refusal('preferred_date_out_of_range', { day_count: LIMITS.preferredDateDays });
    }
    await enforceRequestLimits(transaction, customer.id);

    const materials = await priceMaterials(transaction, input.materials);
    const { request, contact } = buildRequestDocuments({ input, customer, district, materials, now });
    if (!materials.every(({ category }) => request.categories.includes(category))) {
      throw new Refusal('material_outside_tasks');
    }
    await attachMedia(transaction, { keys: input.photo_keys, ownerId: customer.id, kind: 'request' });

    transaction.set(paths.request(request_id), request);
    transaction.set(paths.requestContact(request_id), contact);
    transaction.afterCommit((dependencies) => notifyMatchingPros(dependencies, request));
  });
  return { request_id };
});
