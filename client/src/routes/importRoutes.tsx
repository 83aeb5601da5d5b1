import { CalendarImportScreen } from "../screens/imports/CalendarImportScreen";
import { ScanTimetableScreen } from "../screens/imports/ScanTimetableScreen";
import { SharedTimetableScreen } from "../screens/imports/SharedTimetableScreen";
import { ShareTimetableScreen } from "../screens/imports/ShareTimetableScreen";
import { Stack } from "./stack";

export type ImportRouteParams = {
  ShareTimetable: undefined;
  ScanTimetable: undefined;
  SharedTimetable: { code: string };
  CalendarImport: undefined;
};

export const importRoutes = (
  <>
    <Stack.Screen name="ShareTimetable" component={ShareTimetableScreen} />
    <Stack.Screen name="ScanTimetable" component={ScanTimetableScreen} />
    <Stack.Screen name="SharedTimetable" component={SharedTimetableScreen} />
    <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
  </>
);
