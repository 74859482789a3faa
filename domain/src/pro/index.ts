export * from './contracts';
export * from './matching';
export * from './reasonCodes';
export * from './schemas';
export * from './transitions';
export * from './types';
