export const review = {
  errors: {},
};
