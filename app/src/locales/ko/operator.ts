export const operator = {
  errors: {},
};
