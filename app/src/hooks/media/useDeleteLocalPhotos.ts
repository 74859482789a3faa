// PENDING: its owner replaces this body.
/** Returns the function that deletes the signed-in user's photo files and image cache, for sign-out. */
export function useDeleteLocalPhotos(): (userId: string) => Promise<void> {
  return async () => {};
}
