export * from './contact';
export * from './contracts';
export * from './oneTimeCode';
export * from './phone';
export * from './reasonCodes';
