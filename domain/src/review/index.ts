export * from './contracts';
export * from './rating';
export * from './reasonCodes';
export * from './types';
