export * from './closure';
export * from './contracts';
export * from './parties';
export * from './reasonCodes';
export * from './threadId';
export * from './types';
