export * from './contracts';
export * from './mediaKey';
export * from './photoFile';
export * from './reasonCodes';
export * from './types';
