export const job = {
  errors: {},
};
