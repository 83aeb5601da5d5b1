import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import type { AppServices } from "../interfaces/AppServices";
import "../translations/i18n";
import { LocaleProvider } from "./LocaleProvider";
import { ServicesProvider } from "./ServicesProvider";
import { ThemeProvider } from "./ThemeProvider";

/** The providers that do not depend on an account. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <LocaleProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </LocaleProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
