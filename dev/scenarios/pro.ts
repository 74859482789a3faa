import {
  approveProContract,
  CATEGORIES,
  paths,
  submitProApplicationContract,
  type ContractInput,
  type ProProfile,
  type ServiceAreaInput,
  type User,
} from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { uploadSamplePhoto } from './media';

export type ApplicationOverrides = Partial<ContractInput<typeof submitProApplicationContract>>;

/** 10 km around 서교동, about 2 km from `SAMPLE_ADDRESS`. */
export const SAMPLE_AREA: ServiceAreaInput = {
  lat: 37.55477,
  lng: 126.92094,
  radius_km: 10,
  district: {
    code: '1144066000',
    name: { ko: '마포구 서교동', en: 'Seogyo-dong, Mapo-gu' },
    short_name: { ko: '서교동', en: 'Seogyo-dong' },
  },
};

/** Submits an application for every category in `SAMPLE_AREA`, and returns the pending profile. */
export async function applyAsPro(
  controls: Controls,
  user: User,
  overrides: ApplicationOverrides = {},
): Promise<ProProfile> {
  await controls.call(user, submitProApplicationContract, {
    legal_name: user.display_name,
    business_name: '밝은전기',
    license_type: 'contractor',
    license_no: '서울-04821',
    registration_no: '105-22-48210',
    introduction: '마포에서 15년째 조명과 누전 수리를 하고 있습니다. 작업 뒤 정리까지 깔끔하게 해 드려요.',
    area: SAMPLE_AREA,
    categories: [...CATEGORIES],
    ...overrides,
    license_doc_key: overrides.license_doc_key ?? (await uploadSamplePhoto(controls, user, 'license')),
    id_doc_key: overrides.id_doc_key ?? (await uploadSamplePhoto(controls, user, 'identity')),
  });
  return controls.get(paths.pro(user.id));
}

/** Applies and approves. It creates the `user` and the `operator` unless they are given. */
export async function createVerifiedPro(
  controls: Controls,
  { user, operator, ...overrides }: ApplicationOverrides & { user?: User; operator?: User } = {},
): Promise<User> {
  const pro =
    user ??
    (await controls.createUser('pro', overrides.legal_name ? { display_name: overrides.legal_name } : {}));
  const { submitted_at } = await applyAsPro(controls, pro, overrides);
  await controls.call(operator ?? (await controls.createUser('operator')), approveProContract, {
    pro_id: pro.id,
    submitted_at,
  });
  return pro;
}
