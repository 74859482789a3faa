import { saveBankAccountContract, type User } from '@bulbit/domain';

import type { Controls } from '../functions/controls';

export async function saveSampleAccount(
  controls: Controls,
  pro: Pick<User, 'id' | 'display_name'>,
): Promise<void> {
  const account = { bank_code: '088', account_no: '110-123-456789', holder_name: pro.display_name };
  await controls.call(pro, saveBankAccountContract, account);
}
