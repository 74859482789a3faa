// PENDING: its owner replaces this body.
/** Returns the function that stops this device's pushes, for sign-out. It also resolves while offline. */
export function useUnregisterPush(): (userId: string) => Promise<void> {
  return async () => {};
}
