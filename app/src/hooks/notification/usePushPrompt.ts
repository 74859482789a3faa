import type { PushPermission } from '../../services/notification/types';
import { usePushPromptStore } from '../../stores/notification/push';
import type { Action } from '../core/useCallable';
import { useEnablePush, usePushPermission } from './usePushPermission';

export type PushPromptReason = 'quotes' | 'requests' | 'messages' | 'settings';

interface PushPrompt {
  permission: Exclude<PushPermission, 'granted'>;
  enable: Action<void>;
  /** Null in Settings, where the prompt explains why the toggles have no effect. */
  dismiss: (() => void) | null;
}

/** Returns null when there is nothing to ask. */
export function usePushPrompt(reason: PushPromptReason): PushPrompt | null {
  const permission = usePushPermission();
  const enable = useEnablePush(permission);
  const dismissedReasons = usePushPromptStore((state) => state.dismissedReasons);
  if (permission === undefined || permission === 'granted' || dismissedReasons.includes(reason)) return null;

  const dismiss = (): void =>
    usePushPromptStore.setState({ dismissedReasons: [...dismissedReasons, reason] });
  return { permission, enable, dismiss: reason === 'settings' ? null : dismiss };
}
