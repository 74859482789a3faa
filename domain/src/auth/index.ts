export * from './reasonCodes';
