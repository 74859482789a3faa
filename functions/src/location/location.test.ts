import {
  findNearestDistrictContract,
  geocodeAddressContract,
  listDistrictsContract,
  suggestDistrictsContract,
} from '@bulbit/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import { setUpBackend } from '../../../tests/support/functions';

const { controls, dependencies } = setUpBackend();
let customer;

beforeEach(async () => {
  customer = await controls.createUser('customer');
});

function geocodeText(text) {
  return controls.call(customer, geocodeAddressContract, { text });
}

test('failure case 19: a former district name resolves under the current one', async () => {
  expect(await geocodeText('인천 남구 주안동')).toMatchObject({
    full_name: { ko: '인천광역시 미추홀구 주안동' },
  });
});

test('failure case 19: 중구 offers choices', async () => {
  const { choices } = await geocodeText('중구');
  expect(choices.map((choice) => choice.full_name.ko)).toEqual(
    expect.arrayContaining(['서울특별시 중구', '부산광역시 중구', '대구광역시 중구']),
  );
});

test.each(['  ', '가'.repeat(201)])('refuses blank or overlong text (%#)', async (text) => {
  await expect(geocodeText(text)).rejects.toMatchObject({ reason: 'invalid_input' });
});

test('suggestions come with the street and unit of the text', async () => {
  const reply = await controls.call(customer, suggestDistrictsContract, {
    text: '망원동 월드컵로13길 22 502호',
  });
  expect(reply).toMatchObject({ street: '월드컵로13길 22', unit: '502호' });
  expect(reply.suggestions[0].district.name.ko).toBe('마포구 망원동');
});

test('the district list leads from a province to neighborhoods', async () => {
  const listChildren = (parent) =>
    controls.call(customer, listDistrictsContract, { parent_code: parent?.district.code ?? null });
  const findByName = (options, name) =>
    options.find((option) => option.district.short_name.ko.startsWith(name));

  const seoul = findByName(await listChildren(null), '서울');
  const mapo = findByName(await listChildren(seoul), '마포구');

  expect(findByName(await listChildren(mapo), '망원1동')).toMatchObject({ level: 'neighborhood' });
});

test('a position abroad has no district', async () => {
  expect(await controls.call(customer, findNearestDistrictContract, { lat: 35.68, lng: 139.69 })).toBeNull();
});

test('the district table loads with the first call that needs it, not with the functions', async () => {
  const loadTable = vi.fn((importOriginal) => importOriginal());
  vi.resetModules();
  vi.doMock('../../data/table.json', loadTable);

  const { CALLABLES } = await import('../areas');
  expect(loadTable).not.toHaveBeenCalled();

  const { invoke } = CALLABLES.find(({ contract }) => contract.name === geocodeAddressContract.name);
  await invoke(dependencies, { uid: customer.id, ipAddress: '' }, { text: '망원동' });
  expect(loadTable).toHaveBeenCalledOnce();
});
