export const request = {
  errors: {},
};
