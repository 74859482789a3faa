export const order = {
  errors: {},
};
