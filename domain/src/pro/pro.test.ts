import { describe, expect, test } from 'vitest';

import { getDistanceKm } from '../location/geometry';
import { findQuoteRefusalReason, convertToNearbyRequest } from './matching';
import { parseRegistrationNumber } from './schemas';
import { proMachine } from './transitions';

describe('the matching rule', () => {
  const NOW = 1000;
  const profile = { id: 'pro', status: 'verified', categories: ['lighting', 'other'] };
  const area = { area_lat: 37.5, area_lng: 127, radius_km: 10 };
  const request = {
    status: 'open',
    categories: ['leakage_check', 'lighting'],
    lat: 37.55,
    lng: 127,
    quoted_pro_ids: [],
    expires_at: NOW + 1,
  };
  const nineIds = [...'123456789'];

  test.each([
    ['one shared category', {}, null],
    ['no shared category', { categories: ['leakage_check'] }, 'request_not_matching'],
    ['a corner of the bounding box', { lat: 37.58, lng: 127.1 }, 'request_not_matching'],
    ['nine quotes', { status: 'quoted', quoted_pro_ids: nineIds }, null],
    ['ten quotes', { status: 'quoted', quoted_pro_ids: [...nineIds, 'other'] }, 'quote_cap_reached'],
    ['ten quotes with its own', { status: 'quoted', quoted_pro_ids: [...nineIds, 'pro'] }, null],
    ['an acceptance', { status: 'accepted' }, 'request_not_quotable'],
    ['a passed expiry', { expires_at: NOW }, 'request_not_quotable'],
  ])('a request with %s', (_, changes, expected) => {
    expect(findQuoteRefusalReason({ profile, area }, { ...request, ...changes }, NOW)).toBe(expected);
  });

  test.each(['pending', 'rejected', 'suspended'])('a %s professional matches nothing', (status) => {
    expect(findQuoteRefusalReason({ profile: { ...profile, status }, area }, request, NOW)).toBe(
      'pro_not_verified',
    );
  });

  test('the radius is inclusive', () => {
    const exactArea = { ...area, radius_km: getDistanceKm({ lat: 37.5, lng: 127 }, request) };
    expect(findQuoteRefusalReason({ profile, area: exactArea }, request, NOW)).toBeNull();
  });

  test.each([
    [37.55, 6],
    [37.5, 1],
  ])('a request at latitude %d shows as %d km', (lat, expected) => {
    expect(convertToNearbyRequest({ profile, area }, { ...request, lat }).distance_km).toBe(expected);
  });
});

test.each([
  ['1052248210', '105-22-48210'],
  [' 105 22 48210', '105-22-48210'],
  ['１０５－２２－４８２１０', '105-22-48210'],
  ['105-22-4821', null],
])('the registration number %j is read as %s', (text, expected) => {
  expect(parseRegistrationNumber(text)).toBe(expected);
});

test('a professional can only return their own status to pending, and not while suspended', () => {
  const ownTransitions = proMachine.transitions.filter(({ actors }) => actors.includes('pro'));
  expect(ownTransitions).toMatchObject([{ from: ['pending', 'verified', 'rejected'], to: 'pending' }]);
});
