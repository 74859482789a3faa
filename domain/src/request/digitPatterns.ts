export const DIGIT = '[0-9０-９]';
export const NUMBER_START = `(?<!${DIGIT})`;
export const NUMBER_END = `(?!${DIGIT})`;
