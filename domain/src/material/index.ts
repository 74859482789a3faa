export * from './contracts';
export * from './lines';
export * from './reasonCodes';
export * from './schemas';
export * from './search';
export * from './types';
export * from './suggestions';
