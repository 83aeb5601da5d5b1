import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { Stack } from "./stack";

export type SettingsRouteParams = {
  Settings: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);
