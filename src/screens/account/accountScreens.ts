export type AccountScreenParams = {
  Account: undefined;
  SignIn: undefined;
  PhoneCheck: undefined;
  Premium: undefined;
  Security: undefined;
};

export const accountScreens = {};
