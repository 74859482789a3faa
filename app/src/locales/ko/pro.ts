export const pro = {
  errors: {},
};
