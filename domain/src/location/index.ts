export * from './reasonCodes';
export * from './types';
