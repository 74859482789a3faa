import { describeError } from './describeError';
import { playHaptic } from './haptics';

export interface ToastMessage {
  text: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const listeners = new Set<(message: ToastMessage) => void>();

export function subscribeToToasts(listener: (message: ToastMessage) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showToast(message: ToastMessage): void {
  if (message.kind === 'success' || message.kind === 'error') playHaptic(message.kind);
  for (const listener of listeners) listener(message);
}

export function showErrorToast(error: unknown): void {
  showToast({ kind: 'error', text: describeError(error) });
}
