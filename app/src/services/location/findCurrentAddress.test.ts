import { Refusal } from '@bulbit/domain';
import { delay } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';

import { SAMPLE_ADDRESS } from '../../../../dev/scenarios/location';
import { findCurrentAddress } from './findCurrentAddress';

const SEOUL_POSITION = { lat: 37.5543, lng: 126.9051, accuracyMeters: 20 };

afterEach(() => vi.useRealTimers());

function findAddress(overrides, call = async () => ({ district: SAMPLE_ADDRESS.district })) {
  const location = { requestPermission: async () => 'granted', getPosition: async () => SEOUL_POSITION };
  return findCurrentAddress({ ...location, ...overrides }, { call });
}

test('keeps the exact position with its district', async () => {
  expect(await findAddress({})).toEqual({
    status: 'found',
    address: {
      lat: 37.5543,
      lng: 126.9051,
      district: SAMPLE_ADDRESS.district,
      street: '',
      unit: '',
      is_approximate: false,
    },
  });
});

test('marks a coarse position as approximate', async () => {
  const result = await findAddress({
    getPosition: async () => ({ ...SEOUL_POSITION, accuracyMeters: 2000 }),
  });
  expect(result.address.is_approximate).toBe(true);
});

test.each(['denied', 'blocked'])('reports a %s permission', async (permission) => {
  expect(await findAddress({ requestPermission: async () => permission })).toEqual({ status: permission });
});

test('reports location that is switched off', async () => {
  const getPosition = () => Promise.reject(new Error('Location services are disabled'));
  expect(await findAddress({ getPosition })).toEqual({ status: 'unavailable' });
});

test('times out 10 s after the permission is granted', async () => {
  vi.useFakeTimers();
  const onResult = vi.fn();
  void findAddress({
    requestPermission: () => delay(30_000).then(() => 'granted'),
    getPosition: () => new Promise(() => {}),
  }).then(onResult);

  await vi.advanceTimersByTimeAsync(39_999);
  expect(onResult).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
});

test('reports a position abroad without sending it', async () => {
  const call = vi.fn();
  const getPosition = async () => ({ lat: 35.68, lng: 139.69, accuracyMeters: 20 });
  expect(await findAddress({ getPosition }, call)).toEqual({ status: 'abroad' });
  expect(call).not.toHaveBeenCalled();
});

test('reports an unreachable server', async () => {
  expect(await findAddress({}, () => Promise.reject(new Refusal('unreachable')))).toEqual({
    status: 'unreachable',
  });
});
