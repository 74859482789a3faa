export * from './contracts';
export * from './formatAddress';
export * from './geometry';
export * from './jamo';
export * from './korea';
export * from './reasonCodes';
export * from './schemas';
export * from './types';
