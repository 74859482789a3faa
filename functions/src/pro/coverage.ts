import {
  findQuoteRefusalReason,
  paths,
  Refusal,
  type EpochMs,
  type ProProfile,
  type QuoteRefusalReason,
  type ServiceArea,
  type WorkRequest,
} from '@bulbit/domain';

import type { Reader } from '../core/database';

export interface StoredCoverage {
  profile: ProProfile;
  area: ServiceArea;
}

/** Refuses a professional who has not applied. */
export async function getCoverage(reader: Reader, proId: string): Promise<StoredCoverage> {
  const [profile, area] = await Promise.all([
    reader.find(paths.pro(proId)),
    reader.find(paths.serviceArea(proId)),
  ]);
  if (!profile || !area) throw new Refusal('pro_not_verified');
  return { profile, area };
}

/** Applies the matching rule. To a professional whom its customer has blocked, a request looks closed. */
export async function findRefusalReasonWithBlock(
  reader: Reader,
  coverage: StoredCoverage,
  request: WorkRequest,
  now: EpochMs,
): Promise<QuoteRefusalReason | null> {
  const refusalReason = findQuoteRefusalReason(coverage, request, now);
  if (refusalReason) return refusalReason;
  const block = await reader.find(paths.block(request.customer_id, coverage.profile.id));
  return block ? 'request_not_quotable' : null;
}
