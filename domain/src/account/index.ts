export * from './reasonCodes';
export * from './types';
export * from './policy';
export * from './deletion';
export * from './maskCustomerName';
