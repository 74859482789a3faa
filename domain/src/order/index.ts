export * from './contracts';
export * from './reasonCodes';
export * from './transitions';
export * from './types';
