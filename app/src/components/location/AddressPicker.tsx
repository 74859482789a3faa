import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** Saved addresses, GPS, typing with suggestions, choices, the district picker, the map and the unit. `onPickSaved` follows `onChange` after a one-tap saved address. `area` omits saved addresses, street, unit and map; `shipping` requires a street. */
export function AddressPicker(props: {
  purpose: 'request' | 'shipping' | 'area';
  value: import('../../hooks/location/addressAnswer').AddressAnswer | null;
  onChange: (value: import('../../hooks/location/addressAnswer').AddressAnswer | null) => void;
  onPickSaved?: () => void;
}): ReactNode {
  return null;
}
