import { DAY_MS } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { getPhotoFileName, getUploadStatus, isPhotoAbandoned, resumePhoto } from './queuedPhoto';

const PHOTO = { createdAt: 0, isFileMissing: false, upload: null, failure: null };
const UPLOAD = { key: 'key', uploadedAt: 0 };

test.each([
  ['a network failure is retried', { failure: 'unreachable' }, true, 0, 'queued'],
  ['the daily limit is retried', { failure: 'upload_limit_reached' }, true, 0, 'queued'],
  ['a refused file is not retried', { failure: 'photo_too_large' }, true, 0, 'refused'],
  ['a queued photo without its file is missing', {}, false, 0, 'missing'],
  ['an uploaded photo does not need its file', { upload: UPLOAD }, false, 5 * DAY_MS, 'uploaded'],
  [
    'a key that the server is about to delete is uploaded again',
    { upload: UPLOAD },
    true,
    6 * DAY_MS,
    'queued',
  ],
  ['an old key without its file is missing', { upload: UPLOAD }, false, 6 * DAY_MS, 'missing'],
])('on resuming, %s', (_name, overrides, hasFile, now, expectedStatus) => {
  expect(getUploadStatus(resumePhoto({ ...PHOTO, ...overrides }, hasFile, now))).toBe(expectedStatus);
});

test('a photo is abandoned after 60 days', () => {
  expect([59, 60].map((dayCount) => isPhotoAbandoned(PHOTO, dayCount * DAY_MS))).toEqual([false, true]);
});

test.each([
  ['material', 'file:///a.PNG', 'png'],
  ['material', 'file:///a.heic', 'jpg'],
  ['request', 'file:///a.png', 'jpg'],
])('kind %s from %s is saved as %s', (kind, sourceUri, extension) => {
  expect(getPhotoFileName('user', 'id', kind, sourceUri)).toBe(`photos/user/id.${extension}`);
});
