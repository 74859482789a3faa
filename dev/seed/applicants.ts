import { rejectProContract, suspendProContract } from '@bulbit/domain';

import { applyAsPro, createVerifiedPro } from '../scenarios/pro';
import type { SeedContext } from './context';

/** The verification queue: two pending professionals, a rejected one and a suspended one. */
export async function seedApplicants({ controls, operator }: SeedContext): Promise<void> {
  const submitApplication = async (
    display_name: string,
    business_name: string,
  ): ReturnType<typeof applyAsPro> =>
    applyAsPro(controls, await controls.createUser('pro', { display_name }), {
      business_name,
      introduction: null,
    });

  await submitApplication('서민재', '든든전기');
  await submitApplication('문가람', '가람전력');

  const { id, submitted_at } = await submitApplication('배태오', '으뜸전기');
  await controls.call(operator, rejectProContract, {
    pro_id: id,
    submitted_at,
    reason: '등록증 사진이 흐려서 번호를 읽을 수 없어요.',
  });

  const suspendedPro = await createVerifiedPro(controls, {
    operator,
    legal_name: '노현수',
    business_name: '번개전기',
  });
  await controls.call(operator, suspendProContract, {
    pro_id: suspendedPro.id,
    reason: '앱 밖 결제를 여러 번 요구했어요.',
  });
}
