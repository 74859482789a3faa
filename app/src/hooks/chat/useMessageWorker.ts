// PENDING: its owner replaces this body.
export function useMessageWorker(): void {}
