import { DefaultTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo, type PropsWithChildren } from "react";
import { ToastHost } from "../components/feedback/ToastHost";
import { DialogProvider } from "../providers/DialogProvider";
import { useTheme } from "../providers/ThemeProvider";

export function NavigationRoot(props: PropsWithChildren<{ initialState?: InitialState }>) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer theme={navigationTheme} initialState={props.initialState}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <DialogProvider>{props.children}</DialogProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
