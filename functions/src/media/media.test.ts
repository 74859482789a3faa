import { randomBytes, randomUUID } from 'node:crypto';

import {
  DAY_MS,
  DURATIONS_MS,
  getMediaUrlsContract,
  LIMITS,
  MEDIA_URL_LIFETIME_MS,
  parseMediaKey,
  uploadMediaContract,
} from '@bulbit/domain';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { SAMPLE_PHOTOS } from '../../../dev/photos/samples';
import { uploadSamplePhoto } from '../../../dev/scenarios/media';
import { setUpBackend } from '../../../tests/support/functions';
import { runTransaction } from '../core/transaction';
import { attachMedia } from './attachMedia';
import { deleteMedia, deleteUnattachedMedia, deleteUserMedia } from './deleteMedia';
import { MEDIA_RECORDS } from './mediaRecord';
import { serveMedia } from './signedUrls';

const { controls, dependencies } = setUpBackend();
let customer;

beforeEach(async () => {
  customer = await controls.createUser('customer');
});

function createImage(width, height, channels = 3) {
  return sharp({ create: { width, height, channels, background: { r: 255, g: 200, b: 50, alpha: 0.5 } } });
}

function uploadBytes(bytes, user = customer, kind = 'request') {
  return uploadSamplePhoto(controls, user, kind, bytes.toString('base64'));
}

function uploadWithId(user, id) {
  return controls.call(user, uploadMediaContract, { id, kind: 'chat', base64: SAMPLE_PHOTOS.outlet });
}

async function getUrls(user, key) {
  return (await controls.call(user, getMediaUrlsContract, { keys: [key] }))[key];
}

async function requestUrl(url) {
  const reply = {};
  const response = {
    sendStatus: (status) => Object.assign(reply, { status }),
    set: (headers) => ({ send: (body) => Object.assign(reply, { status: 200, headers, body }) }),
  };
  await serveMedia.handle({ query: Object.fromEntries(new URL(url).searchParams) }, response, dependencies);
  return reply;
}

async function readMetadata(user, key, variant = 'full') {
  return sharp((await requestUrl((await getUrls(user, key))[variant])).body).metadata();
}

function attachKey(key, ownerId = customer.id, kind = 'request') {
  return runTransaction(dependencies, (transaction) =>
    attachMedia(transaction, { keys: [key], ownerId, kind }),
  );
}

async function listStoredKeys() {
  return (await controls.list({ collection: MEDIA_RECORDS })).map((record) => record.id);
}

async function countChunks() {
  return (await dependencies.database.firestore.collectionGroup('chunks').select().get()).size;
}

async function fillDailyLimit(usedCount) {
  const now = await controls.getTime();
  const id = `upload:${customer.id}`;
  await controls.write({
    [`rate_limits/${id}`]: { id, used_at: Array(usedCount).fill(now), expires_at: now + DAY_MS },
  });
}

describe('uploadMedia', () => {
  test('returns a key that names the owner and kind and hides the client id', async () => {
    const id = randomUUID();
    const { key } = await uploadWithId(customer, id);
    expect(parseMediaKey(key)).toEqual({ ownerId: customer.id, kind: 'chat' });
    expect(key).not.toContain(id.replaceAll('-', ''));
  });

  test('stores one photo for concurrent calls with one id', async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all([uploadWithId(customer, id), uploadWithId(customer, id)]);
    expect(second.key).toBe(first.key);
    expect(await listStoredKeys()).toEqual([first.key]);
  });

  test("does not return a user's key to another user who sends the same id", async () => {
    const id = randomUUID();
    const { key } = await uploadWithId(customer, id);
    expect((await uploadWithId(await controls.createUser('pro'), id)).key).not.toBe(key);
  });

  test('failure case 6: refuses raw HEIC bytes', async () => {
    const heicBytes = Buffer.concat([
      Buffer.from('00000018', 'hex'),
      Buffer.from('ftypheic\0\0\0\0mif1heic'),
    ]);
    await expect(uploadBytes(heicBytes)).rejects.toMatchObject({ reason: 'photo_format_unsupported' });
  });

  test('failure case 6: stores a JPEG with GPS tags and orientation 6 upright and without metadata', async () => {
    const bytes = await createImage(400, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 22/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

    const key = await uploadBytes(bytes);

    for (const variant of ['full', 'thumbnail']) {
      const { width, height, orientation, exif, xmp, iptc } = await readMetadata(customer, key, variant);
      expect({ width, height, orientation, exif, xmp, iptc }).toEqual({ width: 200, height: 400 });
    }
  });

  test.each([
    ['a WebP image', () => createImage(8, 8).webp().toBuffer()],
    ['a JPEG signature without an image', async () => Buffer.from('ffd8ffe0000102030405', 'hex')],
    ['an empty file', async () => Buffer.alloc(0)],
  ])('refuses %s', async (_name, createBytes) => {
    await expect(uploadBytes(await createBytes())).rejects.toMatchObject({
      reason: 'photo_format_unsupported',
    });
  });

  test('takes exactly 10 MB and refuses one byte more', async () => {
    const padJpeg = (length) => Buffer.concat([Buffer.from(SAMPLE_PHOTOS.outlet, 'base64')], length);
    await expect(uploadBytes(padJpeg(LIMITS.photoBytes))).resolves.toContain(customer.id);
    await expect(uploadBytes(padJpeg(LIMITS.photoBytes + 1))).rejects.toMatchObject({
      reason: 'photo_too_large',
    });
  });

  test('refuses more than 40 megapixels', async () => {
    const bytes = await createImage(8000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
    await expect(uploadBytes(bytes)).rejects.toMatchObject({ reason: 'photo_dimensions_exceeded' });
  });

  test('makes a thumbnail of 480 px', async () => {
    const key = await uploadSamplePhoto(controls, customer, 'request');
    expect(await readMetadata(customer, key, 'thumbnail')).toMatchObject({ width: 480, height: 360 });
  });

  test('keeps the transparency of a catalog picture only', async () => {
    const operator = await controls.createUser('operator');
    const bytes = await createImage(32, 32, 4).png().toBuffer();
    const materialKey = await uploadBytes(bytes, operator, 'material');
    expect(await readMetadata(customer, materialKey, 'thumbnail')).toMatchObject({
      format: 'png',
      hasAlpha: true,
    });
    expect(await readMetadata(customer, await uploadBytes(bytes))).toMatchObject({ format: 'jpeg' });
  });

  test('serves a photo that spans several chunks', async () => {
    const operator = await controls.createUser('operator');
    const pixels = randomBytes(700 * 700 * 4);
    const bytes = await sharp(pixels, { raw: { width: 700, height: 700, channels: 4 } })
      .png()
      .toBuffer();
    const key = await uploadBytes(bytes, operator, 'material');

    const { body } = await requestUrl((await getUrls(operator, key)).full);

    expect(body.length).toBeGreaterThan(1024 * 1024);
    expect((await sharp(body).raw().toBuffer()).equals(pixels)).toBe(true);
  });

  test.each([
    ['customer', 'material'],
    ['customer', 'license'],
    ['pro', 'request'],
    ['operator', 'chat'],
  ])('refuses a %s who uploads kind %s', async (role, kind) => {
    const user = await controls.createUser(role);
    await expect(uploadSamplePhoto(controls, user, kind)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('refuses upload 201 of a day, and takes it a day later', async () => {
    await fillDailyLimit(LIMITS.uploadsPerDay - 1);
    await uploadWithId(customer, randomUUID());
    await expect(uploadWithId(customer, randomUUID())).rejects.toMatchObject({
      reason: 'upload_limit_reached',
    });
    await controls.advanceClock(DAY_MS);
    await expect(uploadWithId(customer, randomUUID())).resolves.toHaveProperty('key');
  });

  test('does not count a repeat against the daily limit', async () => {
    await fillDailyLimit(LIMITS.uploadsPerDay - 1);
    const id = randomUUID();
    const first = await uploadWithId(customer, id);
    expect(await uploadWithId(customer, id)).toEqual(first);
  });
});

describe('signed URLs', () => {
  test('are refused to a signed-out caller', async () => {
    const key = await uploadSamplePhoto(controls, customer, 'request');
    await expect(getUrls(null, key)).rejects.toMatchObject({ reason: 'unauthenticated' });
  });

  test('go to another user who holds the key', async () => {
    const key = await uploadSamplePhoto(controls, customer, 'request');
    const { full } = await getUrls(await controls.createUser('pro'), key);
    expect(await requestUrl(full)).toMatchObject({ status: 200, headers: { 'Content-Type': 'image/jpeg' } });
  });

  test.each(['license', 'identity'])('for kind %s go to the owner and operators only', async (kind) => {
    const [owner, otherPro, operator] = await Promise.all(
      ['pro', 'pro', 'operator'].map((role) => controls.createUser(role)),
    );
    const key = await uploadSamplePhoto(controls, owner, kind);
    const urls = await Promise.all([owner, operator, otherPro, customer].map((user) => getUrls(user, key)));
    expect(urls.map(Boolean)).toEqual([true, true, false, false]);
  });

  test('cost one read for a batch of 100 keys', async () => {
    const keys = range(100).map(() => `${customer.id}:request:${randomBytes(16).toString('hex')}`);
    const readCountBefore = await controls.getReadCount();
    expect(Object.keys(await controls.call(customer, getMediaUrlsContract, { keys }))).toEqual(keys);
    expect((await controls.getReadCount()) - readCountBefore).toBe(1);
  });

  test('expire', async () => {
    const { full } = await getUrls(customer, await uploadSamplePhoto(controls, customer, 'request'));
    await controls.advanceClock(MEDIA_URL_LIFETIME_MS);
    expect(await requestUrl(full)).toEqual({ status: 403 });
  });

  test('stop working when any parameter changes', async () => {
    const { thumbnail } = await getUrls(customer, await uploadSamplePhoto(controls, customer, 'request'));
    const otherKey = await uploadSamplePhoto(controls, customer, 'request');
    const changes = {
      key: otherKey,
      variant: 'full',
      expires: String(Number.MAX_SAFE_INTEGER),
      signature: '',
    };
    for (const [name, value] of Object.entries(changes)) {
      const url = new URL(thumbnail);
      url.searchParams.set(name, value);
      expect(await requestUrl(url), name).toEqual({ status: 403 });
    }
  });
});

describe('attachMedia', () => {
  test("refuses another user's key", async () => {
    const key = await uploadSamplePhoto(controls, await controls.createUser('customer'), 'request');
    await expect(attachKey(key)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('refuses a key of another kind', async () => {
    const key = await uploadSamplePhoto(controls, customer, 'chat');
    await expect(attachKey(key)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('refuses a deleted photo', async () => {
    const key = await uploadSamplePhoto(controls, customer, 'request');
    await deleteMedia(dependencies, [key]);
    await expect(attachKey(key)).rejects.toMatchObject({ reason: 'photo_unavailable' });
  });
});

describe('deletion', () => {
  test('the sweep deletes an unattached upload after 7 days and keeps an attached one', async () => {
    const attachedKey = await uploadSamplePhoto(controls, customer, 'request');
    const unattachedKey = await uploadSamplePhoto(controls, customer, 'request');
    await attachKey(attachedKey);
    await controls.advanceClock(DURATIONS_MS.unattachedMediaLifetime);

    await deleteUnattachedMedia.run(dependencies);

    expect(await listStoredKeys()).toEqual([attachedKey]);
    expect(await requestUrl((await getUrls(customer, unattachedKey)).full)).toEqual({ status: 404 });
  });

  test('a repeated upload restarts the 7 days', async () => {
    const id = randomUUID();
    const { key } = await uploadWithId(customer, id);
    await controls.advanceClock(6 * DAY_MS);
    await uploadWithId(customer, id);
    await controls.advanceClock(6 * DAY_MS);

    await deleteUnattachedMedia.run(dependencies);

    expect(await listStoredKeys()).toEqual([key]);
  });

  test("deleteUserMedia deletes the user's records and bytes, and nobody else's", async () => {
    const otherKey = await uploadSamplePhoto(controls, await controls.createUser('pro'), 'job');
    const otherChunkCount = await countChunks();
    await attachKey(await uploadSamplePhoto(controls, customer, 'request'));
    await uploadSamplePhoto(controls, customer, 'chat');

    await deleteUserMedia(dependencies, customer.id);

    expect(await listStoredKeys()).toEqual([otherKey]);
    expect(await countChunks()).toBe(otherChunkCount);
  });

  test("deleteUserMedia keeps an operator's catalog pictures", async () => {
    const operator = await controls.createUser('operator');
    const key = await uploadSamplePhoto(controls, operator, 'material');
    await deleteUserMedia(dependencies, operator.id);
    expect(await listStoredKeys()).toEqual([key]);
  });
});
