import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenErrorBoundary } from "../components/feedback/ScreenErrorBoundary";
import type { RouteParams } from "./routeParams";

export const Stack = createStackNavigator<RouteParams>();

/** For forms and viewers, which slide up and close with a cross. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? "fade" : "slide_from_right",
  };
}

export function renderScreenLayout(props: { route: { name: string }; children: ReactNode }) {
  return <ScreenErrorBoundary screenName={props.route.name}>{props.children}</ScreenErrorBoundary>;
}
