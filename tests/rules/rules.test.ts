import { LIMITS } from '@bulbit/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { setUpRules } from './environment';
import { ADDRESS, DOCUMENTS, MEMBERS, SERVER_ONLY_COLLECTIONS } from './fixtures';

const { listAllowed, isAllowed, writeDocuments, getCoverage } = setUpRules();

const READERS_BY_PATH = {
  'users/owner': ['owner', 'operator'],
  'users/owner/addresses/home': ['owner'],
  'users/owner/blocks/declined_pro': ['owner'],
  'pros/chosen_pro': MEMBERS,
  'pros/unverified_pro': ['unverified_pro', 'operator'],
  'pros/chosen_pro/private/credentials': ['chosen_pro', 'operator'],
  'pros/chosen_pro/private/bank_account': ['chosen_pro', 'operator'],
  'pros/chosen_pro/private/earnings': ['chosen_pro', 'operator'],
  'service_areas/chosen_pro': ['chosen_pro', 'operator'],
  'materials/lamp': MEMBERS,
  'requests/unpaid': ['owner', 'operator'],
  'requests/paid': ['owner', 'chosen_pro', 'operator'],
  'requests/unpaid/private/contact': ['owner'],
  'requests/paid/private/contact': ['owner', 'chosen_pro'],
  'requests/recent/private/contact': ['owner', 'chosen_pro'],
  'requests/closed/private/contact': ['owner'],
  'quotes/unpaid-quoting_pro': ['owner', 'quoting_pro', 'operator'],
  'payments/first': ['owner', 'operator'],
  'payments/of_deleted': ['operator'],
  'refunds/first': ['owner', 'operator'],
  'jobs/paid': ['owner', 'chosen_pro', 'operator'],
  'reviews/visible': MEMBERS,
  'reviews/hidden': ['owner', 'operator'],
  'payouts/paid': ['chosen_pro', 'operator'],
  'orders/first': ['owner', 'operator'],
  'threads/unpaid-quoting_pro': ['owner', 'quoting_pro'],
  'threads/unpaid-quoting_pro/messages/first': ['owner', 'quoting_pro'],
  'threads/paid-chosen_pro/messages/first': ['owner', 'chosen_pro'],
  'threads/disputed-chosen_pro/messages/first': ['owner', 'chosen_pro', 'operator'],
  'threads/disputed-declined_pro/messages/first': ['owner', 'declined_pro'],
  'notifications/first': ['owner'],
  'reports/first': ['operator'],
  'operator_actions/first': ['operator'],
  ...Object.fromEntries(SERVER_ONLY_COLLECTIONS.map((path) => [`${path}/first`, []])),
};

/** Who may list a collection without a filter. */
const LISTERS_BY_COLLECTION = {
  'users/owner/addresses': ['owner'],
  'users/owner/blocks': ['owner'],
  materials: MEMBERS,
  'threads/unpaid-quoting_pro/messages': ['owner', 'quoting_pro'],
  'pros/chosen_pro/private': [],
  'requests/paid/private': [],
  service_areas: [],
  threads: [],
  notifications: [],
  ...Object.fromEntries(SERVER_ONLY_COLLECTIONS.map((path) => [path, []])),
  ...Object.fromEntries(
    [
      'users',
      'pros',
      'requests',
      'quotes',
      'payments',
      'refunds',
      'jobs',
      'reviews',
      'payouts',
      'orders',
      'reports',
      'operator_actions',
    ].map((name) => [name, ['operator']]),
  ),
};

const sortNames = (names) => [...names].sort();

describe('reads', () => {
  test.each(Object.entries(READERS_BY_PATH))('%s is readable by %j alone', async (path, readers) => {
    expect(await listAllowed((client) => getDoc(doc(client, path)))).toEqual(sortNames(readers));
  });

  test.each(Object.entries(LISTERS_BY_COLLECTION))('%s is listable by %j alone', async (path, listers) => {
    expect(await listAllowed((client) => getDocs(collection(client, path)))).toEqual(sortNames(listers));
  });

  test.each([
    ['requests', 'customer_id', 'owner', ['owner', 'operator']],
    ['quotes', 'customer_id', 'owner', ['owner', 'operator']],
    ['quotes', 'pro_id', 'quoting_pro', ['quoting_pro', 'operator']],
    ['quotes', 'request_id', 'unpaid', ['operator']],
    ['jobs', 'pro_id', 'chosen_pro', ['chosen_pro', 'operator']],
    ['payments', 'customer_id', 'owner', ['owner', 'operator']],
    ['refunds', 'customer_id', 'owner', ['owner', 'operator']],
    ['payouts', 'pro_id', 'chosen_pro', ['chosen_pro', 'operator']],
    ['orders', 'customer_id', 'owner', ['owner', 'operator']],
    ['threads', 'customer_id', 'owner', ['owner']],
    ['threads', 'pro_id', 'chosen_pro', ['chosen_pro']],
    ['notifications', 'user_id', 'owner', ['owner']],
    ['reviews', 'is_hidden', false, MEMBERS],
  ])('%s with %s == %s are listable by %j alone', async (path, field, value, listers) => {
    expect(
      await listAllowed((client) => getDocs(query(collection(client, path), where(field, '==', value)))),
    ).toEqual(sortNames(listers));
  });

  test.each(['pros', 'requests', 'quotes', 'payments', 'jobs', 'reviews', 'payouts', 'orders', 'threads'])(
    'members can see that a document of %s is missing',
    async (name) => {
      expect(await listAllowed((client) => getDoc(doc(client, `${name}/missing`)))).toEqual(
        sortNames(MEMBERS),
      );
    },
  );
});

describe('server-written documents', () => {
  const paths = Object.keys(READERS_BY_PATH).filter((path) => !path.includes('/addresses/'));

  test.each(paths)('nobody can create a document like %s', async (path) => {
    expect(await listAllowed((client) => setDoc(doc(client, `${path}-copy`), DOCUMENTS[path]))).toEqual([]);
  });

  test.each(paths)('nobody can write a status to %s', async (path) => {
    expect(await listAllowed((client) => updateDoc(doc(client, path), { status: 'forged' }))).toEqual([]);
  });

  test.each(paths)('nobody can delete %s', async (path) => {
    expect(await listAllowed((client) => deleteDoc(doc(client, path)))).toEqual([]);
  });

  test('a user without a profile cannot create one', async () => {
    expect(
      await isAllowed('deleted', (client) => setDoc(doc(client, 'users/deleted'), DOCUMENTS['users/owner'])),
    ).toBe(false);
  });
});

describe('a profile', () => {
  const updateProfile = (changes) => (client) => updateDoc(doc(client, 'users/owner'), changes);

  test.each([
    { display_name: '김서연' },
    { language: 'en' },
    { notification_preferences: { quotes: false, messages: false, progress: false } },
  ])('takes %j from its owner alone', async (changes) => {
    expect(await listAllowed(updateProfile(changes))).toEqual(['owner']);
  });

  test.each([
    { role: 'operator' },
    { phone: '+821000000000' },
    { suspended_at: 1 },
    { deletion_requested_at: 1 },
    { display_name: ' ' },
    { language: 'fr' },
    { push_token: 'token' },
    { display_name: 1 },
    ...['quotes', 'messages', 'progress', 'extra'].map((toggle) => ({
      notification_preferences: { quotes: true, messages: true, progress: true, [toggle]: 'yes' },
    })),
  ])('refuses %j from its owner', async (changes) => {
    expect(await isAllowed('owner', updateProfile(changes))).toBe(false);
  });

  test("has the domain's name limit", async () => {
    const canSaveName = (length) => isAllowed('owner', updateProfile({ display_name: '가'.repeat(length) }));
    expect([await canSaveName(LIMITS.nameLength), await canSaveName(LIMITS.nameLength + 1)]).toEqual([
      true,
      false,
    ]);
  });
});

describe('a saved address', () => {
  const saveAddress = (changes) => (client) =>
    setDoc(doc(client, 'users/owner/addresses/shop'), { ...ADDRESS, id: 'shop', ...changes });

  test('is created by its owner alone', async () => {
    expect(await listAllowed(saveAddress({ is_approximate: true }))).toEqual(['owner']);
  });

  test('is updated by its owner alone', async () => {
    expect(
      await listAllowed((client) => updateDoc(doc(client, 'users/owner/addresses/home'), { used_at: 2 })),
    ).toEqual(['owner']);
  });

  test('is deleted by its owner alone', async () => {
    await writeDocuments({ 'users/owner/addresses/old': ADDRESS });
    expect(await listAllowed((client) => deleteDoc(doc(client, 'users/owner/addresses/old')))).toEqual([
      'owner',
    ]);
  });

  test.each([
    { id: 'other' },
    { extra: 1 },
    { lat: '37' },
    { lng: '126' },
    { unit: 502 },
    { is_approximate: 'no' },
    { used_at: 'now' },
    { district: { code: '1' } },
  ])('refuses %j', async (changes) => {
    expect(await isAllowed('owner', saveAddress(changes))).toBe(false);
  });

  test.each([
    { extra: 1 },
    { code: 1 },
    { name: { ko: 1, en: 'Mangwon-dong' } },
    { name: { ko: '망원동', en: 1 } },
    { short_name: { ko: '망원동', en: 'Mangwon-dong', fr: 'Mangwon' } },
  ])('refuses a district with %j', async (changes) => {
    expect(await isAllowed('owner', saveAddress({ district: { ...ADDRESS.district, ...changes } }))).toBe(
      false,
    );
  });

  test("has the domain's length limit", async () => {
    const canSaveStreet = (length) => isAllowed('owner', saveAddress({ street: '가'.repeat(length) }));
    expect([
      await canSaveStreet(LIMITS.addressLength),
      await canSaveStreet(LIMITS.addressLength + 1),
    ]).toEqual([true, false]);
  });
});

describe.each(['suspended_at', 'deletion_requested_at'])('an account with %s', (field) => {
  const path = 'users/other_customer';
  const canWrite = (operate) => isAllowed('other_customer', operate);
  beforeAll(() => writeDocuments({ [path]: { ...DOCUMENTS[path], [field]: 1 } }));
  afterAll(() => writeDocuments({ [path]: DOCUMENTS[path] }));

  test('can change its language', async () => {
    expect(await canWrite((client) => updateDoc(doc(client, path), { language: 'en' }))).toBe(true);
  });

  test('cannot change its name', async () => {
    expect(await canWrite((client) => updateDoc(doc(client, path), { display_name: '새 이름' }))).toBe(false);
  });

  test('cannot save an address', async () => {
    expect(await canWrite((client) => setDoc(doc(client, `${path}/addresses/home`), ADDRESS))).toBe(false);
  });
});

describe('a notification', () => {
  const updateNotification = (changes) => (client) => updateDoc(doc(client, 'notifications/first'), changes);

  test('is marked as read by its owner alone', async () => {
    expect(await listAllowed(updateNotification({ read: true }))).toEqual(['owner']);
  });

  test.each([{ read: 'yes' }, { user_id: 'other_customer' }])('refuses %j', async (changes) => {
    expect(await isAllowed('owner', updateNotification(changes))).toBe(false);
  });
});

/** Lists the expressions that were never evaluated, and the conditions that had only one outcome. */
function listUncoveredPositions({ values = [], children = [], sourcePosition }) {
  const outcomes = new Set(values.flatMap(({ value }) => value?.boolValue ?? []));
  const isCovered = values.length > 0 && outcomes.size !== 1;
  return [
    ...(isCovered ? [] : [`${sourcePosition.line}:${sourcePosition.column}`]),
    ...children.flatMap(listUncoveredPositions),
  ];
}

// This reads what the tests above have evaluated, so it stays last.
test('the tests evaluate every rule expression, and make every condition both true and false', async () => {
  const { report } = await getCoverage();
  expect(report.length).toBeGreaterThan(0);
  expect(report.flatMap(listUncoveredPositions)).toEqual([]);
});
