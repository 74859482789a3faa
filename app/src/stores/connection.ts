import { create } from 'zustand';

/** The device's network state, which `App` copies from NetInfo. */
export const useConnectionStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));
