import "../global.css";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import type { AppServices } from "./interfaces/AppServices";
import { AccountProvider } from "./providers/AccountProvider";
import { AppProviders } from "./providers/AppProviders";
import { RootNavigator } from "./routes/RootNavigator";
import { AccountController } from "./services/session/AccountController";
import { recordUncaughtErrors } from "./services/support/crashLog";
import { FONT_ASSETS } from "./theme/theme";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const [accountController] = useState(() => new AccountController(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => recordUncaughtErrors(services), [services]);

  useEffect(() => {
    accountController.start();
    return () => accountController.stop();
  }, [accountController]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders services={services}>
      <AccountProvider value={accountController}>{isReady && <RootNavigator />}</AccountProvider>
    </AppProviders>
  );
}
