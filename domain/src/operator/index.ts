export * from './contracts';
export * from './reasonCodes';
export * from './reports';
export * from './types';
