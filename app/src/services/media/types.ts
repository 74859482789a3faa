// PENDING: its owner replaces this body.
export interface MediaServices {}
