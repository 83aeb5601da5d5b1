export type AccountRouteParams = {
  SignIn: undefined;
  ChangePassword: undefined;
  ChangeCollege: undefined;
};

export const accountRoutes = <></>;
