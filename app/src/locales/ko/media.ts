export const media = {
  errors: {},
};
