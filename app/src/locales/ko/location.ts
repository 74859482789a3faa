export const location = {
  errors: {},
};
