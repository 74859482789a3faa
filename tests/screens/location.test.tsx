import { randomUUID } from 'node:crypto';

import { collections, paths } from '@bulbit/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createDraft } from '../../app/src/lib/request/draft';
import { useDraftStore } from '../../app/src/stores/request/draft';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { DeviceMapView } from '../../app/src/services/location/DeviceMapView';
import { setGpsPosition, setLocationPermission } from '../support/mocks/location';
import {
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  setNetworkMode,
  typeText,
} from '../support/phone';

let customer;

beforeEach(async () => {
  customer = await controls.createUser('customer');
});

function saveSampleAddress() {
  return controls.write({
    [paths.address(customer.id, 'home')]: { ...SAMPLE_ADDRESS, id: 'home', used_at: 1 },
  });
}

function listSavedAddresses() {
  return controls.list({ collection: collections.addresses(customer.id) });
}

async function openAddressStep(wrapServices?) {
  await launchApp({ user: customer, wrapServices });
  await useDraftStore.saveState({
    draft: {
      ...createDraft(randomUUID()),
      spaceType: 'apartment',
      tasks: [{ category: 'lighting', quantityText: '1', detailCodes: [], detail: '' }],
      confirmedQuestions: ['space', 'tasks', 'lighting', 'photos'],
      question: 'address',
    },
  });
  await openRoute('RequestWizard', { isResuming: true });
}

async function openSavedAddresses() {
  await launchApp({ user: customer });
  await openRoute('SavedAddresses');
}

async function searchAddress(text) {
  await typeText('Type an address', text);
  await pressControl('Find this address');
}

async function getConfirmedAddress() {
  await screen.findByRole('button', { name: 'Change the address' });
  return useDraftStore.getState().draft.address.address;
}

describe('the address step', () => {
  test('one tap on "Use my location" answers it and pins the position on the map', async () => {
    await openAddressStep((services) => ({
      ...services,
      location: { ...services.location, MapView: DeviceMapView },
    }));
    setGpsPosition({ lat: 37.5543, lng: 126.9051 });

    await pressControl(/Use my location/);

    await screen.findByText('Mangwon 1-dong, Mapo-gu');
    expect(screen.getByTestId('native-map-marker').props.coordinate).toEqual({
      latitude: 37.5543,
      longitude: 126.9051,
    });
    expect(screen.getByRole('button', { name: /^Next/ })).toBeEnabled();
  });

  test('each GPS failure gives its reason and leaves typing open', async () => {
    await openAddressStep();
    const failures = [
      ['denied', null, /we don't need your location/],
      ['blocked', null, /Location access is off/],
      ['granted', null, /Turn on your phone's location/],
      ['granted', { lat: 35.68, lng: 139.69 }, /outside Korea/],
    ];
    for (const [permission, position, expectedText] of failures) {
      setLocationPermission(permission);
      setGpsPosition(position);
      await pressControl(/Use my location/);
      await screen.findByText(expectedText);
    }

    await searchAddress('서울 강남구 역삼동');

    expect(await getConfirmedAddress()).toMatchObject({ district: { name: { ko: '강남구 역삼동' } } });
  });

  test('a late GPS position does not replace typed text', async () => {
    await openAddressStep();
    let reportPosition;
    setGpsPosition(new Promise((resolve) => (reportPosition = resolve)));
    await pressControl(/Use my location/);
    await screen.findByText('Finding your location');

    await typeText('Type an address', '역삼');
    await act(async () => reportPosition({ lat: 37.5543, lng: 126.9051 }));

    await pressControl('Yeoksam-dong, Gangnam-gu, Seoul');
    expect(await getConfirmedAddress()).toMatchObject({
      district: { name: { ko: '강남구 역삼동' } },
      street: '',
    });
  });

  test('failure case 19: 중구 offers choices, and then asks for the neighborhood', async () => {
    await openAddressStep();
    await searchAddress('중구');
    await screen.findByText('Which of these is it?');

    await pressControl('Jung-gu, Seoul');
    await pressControl(/^Myeong-dong$/);

    expect(await getConfirmedAddress()).toMatchObject({ district: { name: { ko: '중구 명동' } } });
  });

  test('a road address keeps its street and unit while it asks for the neighborhood', async () => {
    await openAddressStep();
    await searchAddress('서울 마포구 월드컵로13길 22 502호');
    await screen.findByText('Which neighborhood in Mapo-gu?');

    await pressControl('Mangwon 1-dong');

    expect(await getConfirmedAddress()).toMatchObject({ street: '월드컵로13길 22', unit: '502호' });
  });

  test('an unknown address can be finished in the district list', async () => {
    await openAddressStep();
    await searchAddress('zzzz');
    await screen.findByText(/couldn't find that address/);

    for (const name of ['Choose from a list', 'Seoul', 'Mapo-gu', 'Mangwon 2-dong']) await pressControl(name);

    expect(await getConfirmedAddress()).toMatchObject({ district: { name: { ko: '마포구 망원2동' } } });
  });

  test('text that is typed offline is resolved on reconnection', async () => {
    await openAddressStep();
    await setNetworkMode('offline');
    await typeText('Type an address', '서울 마포구 망원동 월드컵로13길 22 101동 502호');
    await screen.findByText("We'll check this address when you reconnect.");

    await setNetworkMode('online');

    expect(await getConfirmedAddress()).toEqual(SAMPLE_ADDRESS);
  });

  test('rejecting a result brings the typed text back', async () => {
    await openAddressStep();
    await searchAddress('서울 강남구 역삼동');

    await pressControl('Change the address');

    expect(await screen.findByLabelText('Type an address')).toHaveDisplayValue('서울 강남구 역삼동');
  });

  test('a saved address answers it in one tap, also offline after a restart', async () => {
    await saveSampleAddress();
    await openAddressStep();
    await screen.findByRole('radio', { name: /Mangwon-dong/ });
    await setNetworkMode('offline');
    await launchApp();
    await openRoute('RequestWizard', { isResuming: true });

    await pressControl(/Mangwon-dong/, 'radio');

    await waitFor(() => expect(useDraftStore.getState().draft.question).toBe('dates'));
    expect(useDraftStore.getState().draft.address.address).toEqual(SAMPLE_ADDRESS);
  });
});

describe('saved addresses', () => {
  test('an added address shows in the list', async () => {
    await openSavedAddresses();
    await screen.findByText('No saved addresses');

    await pressControl('Add an address');
    await searchAddress('서울 강남구 역삼동');
    await typeText('Unit number', ' 301호 ');
    await pressControl('Save');

    await waitFor(() => expect(getRouteName()).toBe('SavedAddresses'));
    expect(await screen.findByText('301호')).toBeOnTheScreen();
  });

  test('adding an equal address keeps one', async () => {
    await saveSampleAddress();
    await openSavedAddresses();
    await screen.findByText('Mangwon-dong, Mapo-gu');

    await pressControl('Add an address');
    await searchAddress('망원동 월드컵로13길 22 101동 502호');
    await pressControl('Save');

    await screen.findByText('Address saved');
    expect(await listSavedAddresses()).toHaveLength(1);
  });

  test('an edit replaces the address, and leaving before saving asks first', async () => {
    await saveSampleAddress();
    await openSavedAddresses();
    await pressControl(/^Edit /);
    await typeText('Unit number', '102동 101호');

    await pressControl('Back');
    await screen.findByText('Leave without saving?');
    await pressControl('Go back');
    await pressControl('Save');

    await screen.findByText('Address saved');
    expect(await listSavedAddresses()).toMatchObject([{ id: 'home', unit: '102동 101호' }]);
  });

  test('a confirmed deletion removes the address', async () => {
    await saveSampleAddress();
    await openSavedAddresses();

    await pressControl(/^Delete /);
    await pressControl('Delete');

    await screen.findByText('No saved addresses');
    expect(await listSavedAddresses()).toEqual([]);
  });
});
