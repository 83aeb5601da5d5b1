import { createStackNavigator } from "@react-navigation/stack";
import { useAccountState } from "../providers/AccountProvider";
import { CreateAccountScreen } from "../screens/account/CreateAccountScreen";
import { ResetPasswordScreen } from "../screens/account/ResetPasswordScreen";
import { SignInScreen } from "../screens/account/SignInScreen";
import { WelcomeScreen } from "../screens/account/WelcomeScreen";
import { BirthDateScreen } from "../screens/onboarding/BirthDateScreen";
import { CollegePickScreen } from "../screens/onboarding/CollegePickScreen";
import { NameAndCourseScreen } from "../screens/onboarding/NameAndCourseScreen";
import type { SignedOutParams } from "./signedOutParams";
import { renderScreenLayout, useStackOptions } from "./stack";

const Stack = createStackNavigator<SignedOutParams>();

export function SignedOutNavigator() {
  const isOnboarding = useAccountState().status === "onboarding";
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderScreenLayout}>
      {isOnboarding ? (
        <>
          <Stack.Screen name="BirthDate" component={BirthDateScreen} />
          <Stack.Screen name="CollegePick" component={CollegePickScreen} />
          <Stack.Screen name="NameAndCourse" component={NameAndCourseScreen} />
        </>
      ) : (
        <>
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ animationTypeForReplace: "pop" }}
          />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
