import {
  geocodeAddressContract,
  type Address,
  type Material,
  type SubmitRequestInput,
  type User,
  type WorkRequest,
} from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { createVerifiedPro } from '../scenarios/pro';
import { submitSampleRequest } from '../scenarios/request';
import { seedCatalog } from './catalog';
import { TEST_LOGINS } from './testLogins';

/** The users and materials that the seed data is about. */
export interface SeedContext {
  controls: Controls;
  customer: User;
  pro: User;
  operator: User;
  otherCustomers: [User, User, User];
  otherPros: [User, User];
  getMaterial(id: string): Material;
}

export async function createSeedContext(controls: Controls): Promise<SeedContext> {
  const createLogin = (key: keyof typeof TEST_LOGINS): Promise<User> =>
    controls.createUser(TEST_LOGINS[key].role, {
      display_name: TEST_LOGINS[key].name,
      phone: TEST_LOGINS[key].phone,
    });
  const createCustomer = (display_name: string): Promise<User> =>
    controls.createUser('customer', { display_name });

  await createLogin('newCustomer');
  await createLogin('newPro');
  const operator = await createLogin('operator');
  const materials = await seedCatalog(controls, operator);

  return {
    controls,
    operator,
    customer: await createLogin('customer'),
    pro: await createVerifiedPro(controls, { user: await createLogin('pro'), operator }),
    otherCustomers: [
      await createCustomer('이도윤'),
      await createCustomer('한지우'),
      await createCustomer('오순자'),
    ],
    otherPros: [
      await createVerifiedPro(controls, {
        operator,
        legal_name: '윤한결',
        business_name: '한결전기',
        license_no: '서울-07310',
        introduction: '상가와 사무실 배선이 전문입니다. 영업시간을 피해 작업해 드려요.',
      }),
      await createVerifiedPro(controls, {
        operator,
        legal_name: '강새빛',
        business_name: '새빛조명',
        license_type: 'individual',
        license_no: '21203040512A',
        registration_no: null,
        introduction: '조명 교체와 간접등 시공을 주로 합니다.',
      }),
    ],
    getMaterial(id) {
      const material = materials.find((candidate) => candidate.id === id);
      if (!material) throw new Error(`The sample catalog has no material with id=${id}`);
      return material;
    },
  };
}

export async function submitRequestAt(
  { controls }: SeedContext,
  customer: User,
  addressText: string,
  input: Partial<SubmitRequestInput>,
): Promise<WorkRequest> {
  const result = await controls.call(customer, geocodeAddressContract, { text: addressText });
  if (result.status !== 'resolved')
    throw new Error(`The geocoder gave status=${result.status} for ${addressText}`);
  const { district, coordinates, street, unit } = result;
  const address: Address = { ...coordinates, district, street, unit, is_approximate: true };
  return submitSampleRequest(controls, customer, { address, ...input });
}
