import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes' `Date` keeps the time zone that the runtime started in, while `Intl` and the native
 * pickers follow the phone. Without a restart, times would be shown and saved shifted.
 */
export function reloadOnTimeZoneChange(): void {
  const initialTimeZone = getTimeZone();
  AppState.addEventListener("change", (status) => {
    if (status === "active" && getTimeZone() !== initialTimeZone) {
      void reloadAppAsync("the time zone changed");
    }
  });
}
