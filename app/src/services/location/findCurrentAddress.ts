import { findNearestDistrictContract, isInKorea, SECOND_MS, type Address } from '@bulbit/domain';
import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { withTimeout } from 'es-toolkit/promise/withTimeout';

import type { Backend } from '../core/backend';
import type { LocationServices, Position } from './types';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/** A user who grants only an approximate location gets a position that is off by kilometers. */
const MAX_EXACT_ACCURACY_METERS = 300;

export type LocationFailure = 'denied' | 'blocked' | 'timeout' | 'unavailable' | 'abroad' | 'unreachable';

export type LocationResult = { status: 'found'; address: Address } | { status: LocationFailure };

async function readPosition(location: LocationServices): Promise<Position | LocationFailure> {
  try {
    const permission = await location.requestPermission();
    // The time in the system's permission prompt does not count toward the timeout.
    return permission === 'granted'
      ? await withTimeout(location.getPosition, POSITION_TIMEOUT_MS)
      : permission;
  } catch (error) {
    return error instanceof TimeoutError ? 'timeout' : 'unavailable';
  }
}

/** Never rejects. A position abroad is not sent to the server. */
export async function findCurrentAddress(
  location: LocationServices,
  backend: Pick<Backend, 'call'>,
): Promise<LocationResult> {
  const position = await readPosition(location);
  if (typeof position === 'string') return { status: position };
  const { accuracyMeters, ...coordinates } = position;
  if (!isInKorea(coordinates)) return { status: 'abroad' };

  try {
    const nearest = await backend.call(findNearestDistrictContract, coordinates);
    if (!nearest) return { status: 'abroad' };
    const is_approximate = (accuracyMeters ?? 0) > MAX_EXACT_ACCURACY_METERS;
    return {
      status: 'found',
      address: { ...coordinates, district: nearest.district, street: '', unit: '', is_approximate },
    };
  } catch {
    return { status: 'unreachable' };
  }
}
