export const material = {
  errors: {},
};
