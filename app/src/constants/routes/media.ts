export type MediaParams = {};
