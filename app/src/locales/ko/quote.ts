export const quote = {
  errors: {},
};
