export * from './contracts';
export * from './events';
export * from './preferences';
export * from './reasonCodes';
export * from './reference';
export * from './types';
