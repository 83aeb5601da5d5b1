import { ChangePasswordScreen } from "../screens/account/ChangePasswordScreen";
import { ResetPasswordScreen } from "../screens/account/ResetPasswordScreen";
import { SignInScreen } from "../screens/account/SignInScreen";
import { ChangeCollegeScreen } from "../screens/colleges/ChangeCollegeScreen";
import { Stack } from "./stack";

export type AccountRouteParams = {
  SignIn: undefined;
  ResetPassword: { email: string };
  ChangePassword: undefined;
  ChangeCollege: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ChangeCollege" component={ChangeCollegeScreen} />
  </>
);
