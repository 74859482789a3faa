import { parsePushReference } from '@bulbit/domain';
import { describe, expect, test } from 'vitest';

const TITLE = '새 메시지가 왔어요';
const REFERENCE = {
  id: 'user:message_received:request:pro',
  user_id: 'user',
  event: 'message_received',
  ref_id: 'request:pro',
};

/**
 * Defines what a `PushSender` adapter must do. `createHarness` connects a new adapter to a stand-in for its
 * vendor and returns:
 * - `sender`, the adapter;
 * - `listDeliveries(token)`, the `{ title, data }` of each push, as expo-notifications gives it to that device;
 * - `invalidateToken(token)`, which makes the vendor treat the app as uninstalled from that device;
 * - `setFailing(isFailing)`, which makes the vendor refuse or accept pushes.
 */
export function describePushSenderContract(name, createHarness) {
  describe(`PushSender contract: ${name}`, () => {
    test('delivers the title, and data from which the app reads the reference', async () => {
      const { sender, listDeliveries } = await createHarness();
      expect(await sender.send('token', TITLE, REFERENCE)).toBe('sent');
      const deliveries = await listDeliveries('token');
      expect(deliveries.map(({ title, data }) => [title, parsePushReference(data)])).toEqual([
        [TITLE, REFERENCE],
      ]);
    });

    test("delivers concurrent pushes to each token's own device", async () => {
      const { sender, listDeliveries } = await createHarness();
      await Promise.all([sender.send('first', 'A', REFERENCE), sender.send('second', 'B', REFERENCE)]);
      expect(await listDeliveries('first')).toMatchObject([{ title: 'A' }]);
      expect(await listDeliveries('second')).toMatchObject([{ title: 'B' }]);
    });

    test('resolves to invalid_token for a token that the vendor no longer accepts', async () => {
      const { sender, invalidateToken } = await createHarness();
      await invalidateToken('token');
      expect(await sender.send('token', TITLE, REFERENCE)).toBe('invalid_token');
    });

    test('rejects when the vendor fails, with an error that is safe to log', async () => {
      const { sender, setFailing } = await createHarness();
      await setFailing(true);
      await expect(sender.send('secret-token', TITLE, REFERENCE)).rejects.toThrow(/^(?!.*secret-token)/s);
    });

    test('works again after a failure, without repeating the failed push', async () => {
      const { sender, listDeliveries, setFailing } = await createHarness();
      await setFailing(true);
      await sender.send('token', 'A', REFERENCE).catch(() => {});
      await setFailing(false);
      await sender.send('token', 'B', REFERENCE);
      expect(await listDeliveries('token')).toMatchObject([{ title: 'B' }]);
    });
  });
}
