import { useConnectionStore } from '../../stores/connection';

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
