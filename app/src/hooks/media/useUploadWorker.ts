// PENDING: its owner replaces this body.
export function useUploadWorker(): void {}
