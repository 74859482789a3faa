export * from './accountNumber';
export * from './banks';
export * from './contracts';
export * from './earnings';
export * from './reasonCodes';
export * from './transitions';
export * from './types';
