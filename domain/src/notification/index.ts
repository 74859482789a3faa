export * from './events';
export * from './preferences';
export * from './reasonCodes';
export * from './types';
