export * from './reasonCodes';
export * from './threadId';
export * from './types';
