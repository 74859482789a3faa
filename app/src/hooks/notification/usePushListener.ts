// PENDING: its owner replaces this body.
export function usePushListener(): void {}
