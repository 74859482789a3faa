import type { Controls } from '../functions/controls';
import { TEST_LOGINS } from './testLogins';

export async function seedMarketplace(controls: Controls): Promise<void> {
  for (const { role, name, phone } of Object.values(TEST_LOGINS))
    await controls.createUser(role, { display_name: name, phone });
}
