export type MaterialParams = {};
