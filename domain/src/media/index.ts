export * from './contracts';
export * from './mediaKey';
export * from './reasonCodes';
export * from './types';
