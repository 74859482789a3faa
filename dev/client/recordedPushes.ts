import { SECOND_MS } from '@bulbit/domain';
import { randomUUID } from 'expo-crypto';

import type { PushService } from '../../app/src/services/notification/types';
import type { RecordedPush } from '../fakes/pushSender';
import type { Controls } from '../functions/controls';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Stands in for the platform's push channel: it polls the fake sender for the pushes of its own token. */
export function createRecordedPushChannel(
  controls: Controls,
  showPush: (push: RecordedPush) => void,
): Pick<PushService, 'register' | 'unregister' | 'onTokenChange'> {
  let token: string | null = null;

  async function pollPushes(polledToken: string, shownCount: number): Promise<void> {
    const pushes = await controls.listPushes().catch(() => null);
    if (token !== polledToken) return;
    const ownPushes = pushes?.filter((push) => push.token === polledToken);
    ownPushes?.slice(shownCount).forEach(showPush);
    setTimeout(() => void pollPushes(polledToken, ownPushes?.length ?? shownCount), POLL_INTERVAL_MS);
  }

  return {
    async register() {
      if (token === null) {
        token = `dev-${randomUUID()}`;
        void pollPushes(token, 0);
      }
      return token;
    },
    async unregister() {
      token = null;
    },
    onTokenChange: () => () => {},
  };
}
