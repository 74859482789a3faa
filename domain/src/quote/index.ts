export * from './amount';
export * from './contracts';
export * from './reasonCodes';
export * from './totals';
export * from './transitions';
export * from './types';
export * from './validity';
