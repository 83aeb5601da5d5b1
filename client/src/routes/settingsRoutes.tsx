import { LicenseListScreen } from "../screens/licenses/LicenseListScreen";
import { LicenseTextScreen } from "../screens/licenses/LicenseTextScreen";
import { PoliciesScreen } from "../screens/settings/PoliciesScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { CrashRecordsScreen } from "../screens/support/CrashRecordsScreen";
import { ReportBugScreen } from "../screens/support/ReportBugScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export type SettingsRouteParams = {
  Settings: undefined;
  Policies: undefined;
  LicenseList: undefined;
  LicenseText: { name: string };
  ReportBug: undefined;
  CrashRecords: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Policies" component={PoliciesScreen} />
    <Stack.Screen name="LicenseList" component={LicenseListScreen} />
    <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
    <Stack.Screen name="ReportBug" component={ReportBugScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="CrashRecords" component={CrashRecordsScreen} />
  </>
);
