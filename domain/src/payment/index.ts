export * from './acceptance';
export * from './contracts';
export * from './payable';
export * from './reasonCodes';
export * from './transitions';
export * from './types';
