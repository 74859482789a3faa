export * from './reasonCodes';
export * from './summary';
export * from './transitions';
export * from './types';
