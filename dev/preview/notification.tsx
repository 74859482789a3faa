import type { PushReference } from '@bulbit/domain';

import { getLanguage } from '../../app/src/lib/i18n';
import { showToast } from '../../app/src/lib/toast';
import type { PushPermission, PushService } from '../../app/src/services/notification/types';
import { createRecordedPushChannel } from '../client/recordedPushes';
import type { Controls } from '../functions/controls';

/** Set it to `denied` in the browser's local storage to see that state. */
const PERMISSION_KEY = 'bulbit-preview-push-permission';
const OPEN_LABELS = { ko: '열기', en: 'Open' };

async function grantPermission(): Promise<PushPermission> {
  localStorage.setItem(PERMISSION_KEY, 'granted');
  return 'granted';
}

/** Shows the fake sender's pushes as toasts, whose button stands for a tap on the banner. */
export function createPreviewPush(controls: Controls): PushService {
  let shouldShowBanner: ((reference: PushReference) => boolean) | null = null;
  let handleOpen: ((reference: PushReference) => void) | null = null;

  const channel = createRecordedPushChannel(controls, ({ title, reference }) => {
    if (!shouldShowBanner?.(reference)) return;
    showToast({
      text: title,
      action: { label: OPEN_LABELS[getLanguage()], onPress: () => handleOpen?.(reference) },
    });
  });
  return {
    ...channel,
    getPermission: async () =>
      (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'requestable',
    requestPermission: grantPermission,
    async openSettings() {
      await grantPermission();
      location.reload();
    },
    onReceive(handler) {
      shouldShowBanner = handler;
      return () => (shouldShowBanner = null);
    },
    onOpen(handler) {
      handleOpen = handler;
      return () => (handleOpen = null);
    },
  };
}
