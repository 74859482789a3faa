// PENDING: its owner replaces this body.
export function useUnreadMessageCount(): number {
  return 0;
}
