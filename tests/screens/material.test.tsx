import { createMaterialSearchTokens, paths } from '@bulbit/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';

import * as pictureModule from '../../app/src/components/material/MaterialPicture';
import * as footerModule from '../../app/src/components/material/PickerFooter';
import * as controlModule from '../../app/src/components/material/QuantityControl';
import { createDraft } from '../../app/src/lib/request/draft';
import { useCatalogCache } from '../../app/src/stores/material/catalogCache';
import { useDraftStore } from '../../app/src/stores/request/draft';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { placeSampleOrder } from '../../dev/scenarios/order';
import {
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  setNetworkMode,
  typeText,
} from '../support/phone';

const LIGHT_NAME = 'LED room light 50 W';
const OUTLET = {
  name: { ko: '벽 콘센트 2구', en: 'Double wall outlet' },
  category: 'outlet_switch',
  price_krw: 3500,
};

/** Records the material queries, with the number of documents that each returned. */
function createReadLog() {
  const reads = [];
  const record = (query, documents) =>
    query.collection === 'materials' && reads.push({ query, count: documents.length });
  const wrapServices = ({ backend, ...services }) => ({
    ...services,
    backend: {
      ...backend,
      async listDocuments(query) {
        const documents = await backend.listDocuments(query);
        record(query, documents);
        return documents;
      },
      watchQuery: (query, listener) =>
        backend.watchQuery(query, {
          ...listener,
          onData(documents, isFromCache) {
            record(query, documents);
            listener.onData(documents, isFromCache);
          },
        }),
    },
  });
  return { reads, wrapServices };
}

/** Adds lights and other items after the sample light, for `size` materials. */
async function createLargeCatalog({ size = 1000, englishName = 'Item' } = {}) {
  const light = await createMaterial(controls);
  const copies = range(1, size).map((index) => {
    const fields = {
      name: { ko: `품목 ${index}`, en: `${englishName} ${index}` },
      category: index % 2 ? 'lighting' : 'other',
    };
    const search_tokens = createMaterialSearchTokens({ ...fields, category: 'other' });
    return { ...light, ...fields, search_tokens, id: `m${index}`, created_at: light.created_at + index };
  });
  await controls.write(Object.fromEntries(copies.map((copy) => [paths.material(copy.id), copy])));
}

async function launchAsCustomer(options) {
  await launchApp({ user: await controls.createUser('customer'), ...options });
  await waitFor(() => expect(useCatalogCache.getState().prefetchedAt).toBeGreaterThan(0));
}

async function openPicker(quantityByCategory) {
  const tasks = Object.entries(quantityByCategory).map(([category, quantity]) => ({
    category,
    quantityText: String(quantity),
    detailCodes: [],
    detail: '',
  }));
  const draft = {
    ...createDraft('0b0e3a52-6f5e-4c43-9d55-2f3f5f1b7c11'),
    spaceType: 'apartment',
    tasks,
    address: { kind: 'resolved', address: SAMPLE_ADDRESS },
    preferredDates: [],
    question: 'materials',
    confirmedQuestions: ['space', 'tasks', ...Object.keys(quantityByCategory), 'photos', 'address', 'dates'],
  };
  await act(async () => useDraftStore.setState({ draft }));
  await pressControl('Continue');
  await pressControl(/pick them myself/, 'radio');
}

describe('the picker', () => {
  test('with 1,000 materials it reads only the chosen category, one page at a time', async () => {
    await createLargeCatalog();
    const { reads, wrapServices } = createReadLog();
    await launchAsCustomer({ wrapServices });
    reads.length = 0;

    await openPicker({ lighting: 3 });
    await waitFor(() => expect(reads).toHaveLength(1));
    await waitFor(() => {
      fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
      expect(reads).toHaveLength(2);
    });

    const filters = [
      ['is_available', '==', true],
      ['category', '==', 'lighting'],
    ];
    expect(reads).toMatchObject([
      { count: 30, query: { where: filters, startAfter: undefined } },
      { count: 30, query: { where: filters, startAfter: [expect.any(Number), 'm57'] } },
    ]);
  });

  test('with 1,000 materials a stepper press renders only its row and the total', async () => {
    await createLargeCatalog();
    const renderControl = jest.spyOn(controlModule, 'QuantityControl');
    const renderPicture = jest.spyOn(pictureModule, 'MaterialPicture');
    const renderFooter = jest.spyOn(footerModule, 'PickerFooter');
    await launchAsCustomer();
    await openPicker({ lighting: 3 });
    await pressControl(`Add ${LIGHT_NAME}`);
    const increaseButton = await screen.findByRole('button', { name: `Increase ${LIGHT_NAME}` });
    expect(new Set(renderControl.mock.calls.map(([{ item }]) => item.id)).size).toBeGreaterThan(5);
    [renderControl, renderPicture, renderFooter].forEach((spy) => spy.mockClear());

    fireEvent.press(increaseButton);

    expect(renderControl.mock.calls.map(([{ item, quantity }]) => [item.name.en, quantity])).toEqual([
      [LIGHT_NAME, 4],
    ]);
    expect(renderPicture.mock.calls.filter(([{ material }]) => material.name.en !== LIGHT_NAME)).toEqual([]);
    expect(renderFooter).toHaveBeenCalledTimes(1);
  });

  test("starts at the task's quantity, notes an excess and stops at the stock", async () => {
    await createMaterial(controls, { stock: 4 });
    await launchAsCustomer();
    await openPicker({ lighting: 3 });

    await pressControl(`Add ${LIGHT_NAME}`);
    expect(
      within(await screen.findByRole('button', { name: /Continue with 3 items/ })).getByLabelText('₩75,000'),
    ).toBeTruthy();
    await pressControl(`Increase ${LIGHT_NAME}`);

    expect(await screen.findByText("That's 1 more than 3 lights. Spares are fine.")).toBeTruthy();
    expect(screen.getByRole('button', { name: `Increase ${LIGHT_NAME}` })).toBeDisabled();
  });

  test('works offline after a restart, with only what is active and in stock', async () => {
    await createMaterial(controls, OUTLET);
    await createMaterial(controls, { ...OUTLET, name: { ko: '품절', en: 'Sold-out outlet' }, stock: 0 });
    await createMaterial(controls, { ...OUTLET, name: { ko: '중지', en: 'Hidden outlet' }, active: false });
    await launchAsCustomer();
    await setNetworkMode('offline');
    await launchApp();

    await openPicker({ outlet_switch: 2 });
    await pressControl('Add Double wall outlet');

    expect(await screen.findByRole('button', { name: /Continue with 2 items/ })).toBeTruthy();
    expect(screen.getByText(/This is a saved list/)).toBeTruthy();
    expect(screen.queryByText(/Sold-out outlet|Hidden outlet/)).toBeNull();
  });
});

describe('the shop', () => {
  test('a search among 1,000 materials reads only its matches', async () => {
    await createLargeCatalog();
    await createMaterial(controls, OUTLET);
    const { reads, wrapServices } = createReadLog();
    await launchAsCustomer({ wrapServices });
    await openRoute('Tabs', { screen: 'Shop' });
    await screen.findByText(LIGHT_NAME);

    await typeText('Search materials', 'ㅋㅅㅌ');

    expect(await screen.findByText('Double wall outlet')).toBeTruthy();
    expect(screen.queryByText(LIGHT_NAME)).toBeNull();
    expect(reads.at(-1).count).toBe(1);
  });

  test('finds a long name behind 120 materials that start the same way', async () => {
    await createLargeCatalog({ size: 120, englishName: 'Extension cord' });
    await controls.advanceClock(1000);
    await createMaterial(controls, { name: { ko: '전선 릴', en: 'Extension cable reel' } });
    await launchAsCustomer();
    await openRoute('Tabs', { screen: 'Shop' });

    await typeText('Search materials', 'extension cable');

    expect(await screen.findByText('Extension cable reel')).toBeTruthy();
    expect(screen.queryByText(/Extension cord/)).toBeNull();
  });

  test('finds words that are not adjacent in the name', async () => {
    await createMaterial(controls);
    await createMaterial(controls, OUTLET);
    await launchAsCustomer();
    await openRoute('Tabs', { screen: 'Shop' });
    await screen.findByText(LIGHT_NAME);

    await typeText('Search materials', 'OUTLET double');

    await waitFor(() => expect(screen.queryByText(LIGHT_NAME)).toBeNull());
    expect(await screen.findByText('Double wall outlet')).toBeTruthy();
  });

  test('"Need it installed?" opens the wizard with the task and the item', async () => {
    const outlet = await createMaterial(controls, OUTLET);
    await launchAsCustomer();
    await openRoute('MaterialDetail', { materialId: outlet.id });

    await pressControl('Get free quotes');

    await waitFor(() =>
      expect(useDraftStore.getState().draft).toMatchObject({
        tasks: [{ category: 'outlet_switch' }],
        materials: [{ material_id: outlet.id, quantity: 1 }],
      }),
    );
  });
});

describe('the catalog editor', () => {
  async function openEditor(params) {
    await launchApp({ user: await controls.createUser('operator') });
    await openRoute('Tabs', { screen: 'Catalog' });
    await openRoute('MaterialEditor', params);
  }

  test('creates a material, which the catalog then lists', async () => {
    await openEditor();
    await pressControl('Choose from library');
    for (const label of ['Name', 'Specification', 'One-line hint']) {
      await typeText(`${label} (Korean)`, '무선 초인종');
      await typeText(`${label} (English)`, 'Wireless doorbell');
    }
    await typeText('Price (₩)', '1만8천');
    await typeText('Starting stock', '1,200');
    await pressControl('Save');

    expect(await screen.findByText('₩18,000 · 1,200 in stock')).toBeTruthy();
  });

  test('adds stock on top of a sale that happens while the sheet is open', async () => {
    const light = await createMaterial(controls, { stock: 5 });
    await openEditor({ materialId: light.id });
    await pressControl('Adjust stock');
    await typeText('Quantity', '10');
    await placeSampleOrder(controls, await controls.createUser('customer'), [{ ...light, quantity: 2 }]);

    await pressControl('Update stock');

    expect(await screen.findByText('The stock is now 13')).toBeTruthy();
  });

  test('names an invalid price, and asks before it drops the edit', async () => {
    await openEditor({ materialId: (await createMaterial(controls)).id });
    await typeText('Price (₩)', '35.5');
    await pressControl('Save');
    await screen.findByText('Enter an amount from ₩1 to ₩10,000,000.');

    await pressControl('Back');
    await pressControl('Leave');

    await waitFor(() => expect(getRouteName()).toBe('Catalog'));
  });
});
