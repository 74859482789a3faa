import { randomUUID } from 'node:crypto';

import { LIMITS, parseMediaKey, Refusal } from '@bulbit/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { createDraft } from '../../app/src/lib/request/draft';
import { usePreferencesStore } from '../../app/src/stores/preferences';
import { useDraftStore } from '../../app/src/stores/request/draft';
import { createDocumentMediaStore } from '../../dev/fakes/documentMediaStore';
import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { MEDIA_RECORDS } from '../../functions/src/media/mediaRecord';
import {
  clearCacheDirectory,
  createCacheFile,
  hasPendingPick,
  listDocumentFiles,
  setCameraPermission,
  setNextPick,
} from '../support/mocks/media';
import { closeApp, controls, launchApp, openRoute, pressControl, setNetworkMode } from '../support/phone';

let customer;

beforeEach(async () => {
  customer = await controls.createUser('customer');
});

async function openPhotosStep(photoIds = []) {
  const services = await launchApp({ user: customer });
  await useDraftStore.saveState({
    draft: {
      ...createDraft(randomUUID()),
      spaceType: 'apartment',
      tasks: [{ category: 'lighting', quantityText: '1', detailCodes: [], detail: '' }],
      confirmedQuestions: ['space', 'tasks', 'lighting'],
      question: 'photos',
      photoIds,
    },
  });
  await openRoute('RequestWizard', { isResuming: true });
  return services;
}

async function restartApp() {
  await launchApp();
  await openRoute('RequestWizard', { isResuming: true });
}

function listImageUris() {
  return screen.queryAllByTestId('image', { includeHiddenElements: true }).map((image) => image.props.uri);
}

function waitForTextCount(text, count) {
  return waitFor(() => expect(screen.getAllByText(text)).toHaveLength(count));
}

describe.each([
  ['server', (serverStore) => serverStore],
  ['document directory', (serverStore) => createDocumentMediaStore(serverStore, controls)],
])('the MediaStore contract: %s', (_name, createStore) => {
  let store;

  beforeEach(async () => {
    store = createStore((await launchApp({ user: customer })).media.store);
  });

  function createFile(base64 = SAMPLE_PHOTOS.outlet) {
    return { id: randomUUID(), uri: createCacheFile(base64) };
  }

  async function readBytes(url) {
    return url.startsWith('file:')
      ? new File(url).bytes()
      : new Uint8Array(await (await fetch(url)).arrayBuffer());
  }

  test('an upload gives one key for its owner and kind, which a request accepts', async () => {
    const file = createFile();
    const key = await store.upload(file, 'request');

    expect(await store.upload(file, 'request')).toBe(key);
    expect(parseMediaKey(key)).toEqual({ ownerId: customer.id, kind: 'request' });
    expect((await submitSampleRequest(controls, customer, { photo_keys: [key] })).photo_keys).toEqual([key]);
  });

  test('the URL of a key serves a JPEG after the source file is gone', async () => {
    const key = await store.upload(createFile(), 'request');
    clearCacheDirectory();

    expect([...(await readBytes(await store.urlFor(key))).slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  });

  test.each([
    ['photo_format_unsupported', () => Buffer.from('....ftypheic')],
    ['photo_too_large', () => Buffer.alloc(LIMITS.photoBytes + 1, 'ffd8ff', 'hex')],
  ])('an invalid file is refused with %s', async (reason, createBytes) => {
    await expect(store.upload(createFile(createBytes().toString('base64')), 'request')).rejects.toMatchObject(
      { reason },
    );
  });
});

test('failure case 6: a HEIC photo is re-encoded to a JPEG of 1,600 px before its upload', async () => {
  await openPhotosStep();
  setNextPick([{ base64: Buffer.from('....ftypheic').toString('base64'), width: 3024, height: 4032 }]);

  await pressControl('Choose from library');

  await screen.findByText('Uploaded');
  expect(listDocumentFiles()).toMatchObject([{ format: 'jpeg', width: 1200, height: 1600 }]);
});

test('a photo that is picked offline is uploaded on reconnection', async () => {
  await openPhotosStep();
  await setNetworkMode('offline');
  await pressControl('Choose from library');
  await screen.findByText('Waiting to upload');

  await setNetworkMode('online');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('the timed retry after a lost reply stores one photo', async () => {
  await openPhotosStep();
  await setNetworkMode('losing_replies');
  await pressControl('Choose from library');
  await screen.findByText(/A photo wasn't uploaded/);

  await setNetworkMode('online');

  await screen.findByText('Uploaded');
  expect(await controls.list({ collection: MEDIA_RECORDS })).toHaveLength(1);
});

test('an upload above the limit is retried by a tap', async () => {
  const { media } = await openPhotosStep();
  jest.spyOn(media.store, 'upload').mockRejectedValueOnce(new Refusal('upload_limit_reached'));
  await pressControl('Choose from library');

  await pressControl('Upload Photo 1 again');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('an upload that a restart interrupts resumes at launch', async () => {
  await openPhotosStep();
  await setNetworkMode('stalled');
  await pressControl('Choose from library');
  await screen.findByText('Uploading');

  await closeApp();
  await setNetworkMode('online');
  await restartApp();

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a photo reaches its slot after Android kills the app behind the camera', async () => {
  await openPhotosStep();
  setNextPick([{}], { isInterrupted: true });
  await pressControl('Take a photo: The wall switch');
  await waitFor(() => expect(hasPendingPick()).toBe(true));

  await restartApp();

  await screen.findByRole('button', { name: 'View The wall switch' });
  expect(screen.queryByRole('button', { name: 'Take a photo: The wall switch' })).toBeNull();
});

test('a filled slot stays filled after a language switch', async () => {
  await openPhotosStep();
  setNextPick([{}]);
  await pressControl('Take a photo: The wall switch');
  await screen.findByRole('button', { name: 'View The wall switch' });

  await act(() => usePreferencesStore.setState({ language: 'ko' }));

  await screen.findByRole('button', { name: '벽 스위치 크게 보기' });
  expect(screen.queryByRole('button', { name: '사진 찍기: 벽 스위치' })).toBeNull();
});

test('only a blocked camera permission points to Settings', async () => {
  await openPhotosStep();
  setCameraPermission('denied');
  await pressControl('Take a photo: The wall switch');
  await screen.findByText(/Tap again to allow it/);
  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();

  setCameraPermission('blocked');
  await pressControl('Take a photo: The wall switch');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a picker that ignores the limit still adds five photos', async () => {
  await openPhotosStep();
  setNextPick(Array(7).fill({}));

  await pressControl('Choose from library');

  await waitForTextCount('Uploaded', LIMITS.photoCount);
  expect(screen.queryByRole('button', { name: 'Choose from library' })).toBeNull();
});

test('an unreadable photo is reported and the others are kept', async () => {
  await openPhotosStep();
  setNextPick([{ isCorrupt: true }, {}]);

  await pressControl('Choose from library');

  await screen.findByText(/A photo couldn't be read/);
  await waitForTextCount('Uploaded', 1);
});

test('removing a photo deletes its file', async () => {
  await openPhotosStep();
  await pressControl('Choose from library');
  await pressControl('Remove Photo 1');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'View Photo 1' })).toBeNull());
  expect(listDocumentFiles()).toEqual([]);
});

test('the viewer opens at the tapped photo and steps to the previous one', async () => {
  await openPhotosStep();
  setNextPick([{}, {}]);
  await pressControl('Choose from library');

  await pressControl('View Photo 2');
  await screen.findByLabelText('Photos 2 of 2');
  await pressControl('Previous photo');

  expect((await screen.findByLabelText('Photos 1 of 2')).props.uri).toBe(listDocumentFiles()[0].uri);
});

test('a stored photo that was seen once shows offline after a restart', async () => {
  await openPhotosStep([await uploadSamplePhoto(controls, customer, 'request')]);
  await waitFor(() => expect(listImageUris()).toEqual([expect.stringContaining('variant=thumbnail')]));

  await setNetworkMode('offline');
  await restartApp();

  await waitFor(() => expect(listImageUris()).toEqual([expect.stringMatching(/^file:/)]));
});

test('an image that fails to load gets a new URL', async () => {
  await openPhotosStep([await uploadSamplePhoto(controls, customer, 'request')]);
  const image = await screen.findByTestId('image', { includeHiddenElements: true });
  const expiredUrl = image.props.uri;
  clearCacheDirectory();

  fireEvent(image, 'error');

  await waitFor(() => expect(listImageUris()).toEqual([expect.stringMatching(/^http/)]));
  expect(listImageUris()).not.toContain(expiredUrl);
});
