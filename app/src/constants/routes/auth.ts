export type AuthParams = {
  Welcome: undefined;
  SignUp: undefined;
};
