import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";
import { getDeviceKey } from "../services/storage/storageKeys";
import {
  createPalette,
  THEME_PREFERENCES,
  type Palette,
  type ThemePreference,
} from "../theme/theme";
import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesProvider";

interface Theme extends Palette {
  preference: ThemePreference;
  savePreference: (preference: ThemePreference) => Promise<void>;
}

const PREFERENCE_KEY = getDeviceKey("themePreference");
const preferenceSchema = z.enum(THEME_PREFERENCES).catch("system");

const [ThemeContextProvider, useTheme] = createRequiredContext<Theme>("Theme");
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const { keyValueStorage, applyColorScheme } = useServices();
  const [preference, setPreference] = useState<ThemePreference>("system");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  useEffect(() => {
    keyValueStorage.getItem(PREFERENCE_KEY).then(
      (storedValue) => setPreference(preferenceSchema.parse(storedValue)),
      () => setPreference("system"),
    );
  }, [keyValueStorage]);

  useLayoutEffect(() => {
    applyColorScheme(preference, scheme);
  }, [applyColorScheme, preference, scheme]);

  const theme = useMemo<Theme>(
    () => ({
      ...createPalette(scheme),
      preference,
      savePreference(nextPreference) {
        setPreference(nextPreference);
        return keyValueStorage.setItem(PREFERENCE_KEY, nextPreference);
      },
    }),
    [keyValueStorage, preference, scheme],
  );

  return <ThemeContextProvider value={theme}>{children}</ThemeContextProvider>;
}
