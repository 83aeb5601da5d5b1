import type { LocalDate } from "@quadmate/common/dates/localDate";
import { SimulatorScreen } from "../screens/attendance/SimulatorScreen";
import { SkipPlannerScreen } from "../screens/attendance/SkipPlannerScreen";
import { SubjectDetailScreen } from "../screens/attendance/SubjectDetailScreen";
import { TermAttendanceScreen } from "../screens/attendance/TermAttendanceScreen";
import { CatchUpScreen } from "../screens/today/CatchUpScreen";
import { Stack } from "./stack";

export type AttendanceRouteParams = {
  SubjectDetail: { subjectId: string };
  Simulator: { subjectId: string };
  SkipPlanner: { date: LocalDate };
  CatchUp: undefined;
  TermAttendance: { termId: string };
};

export const attendanceRoutes = (
  <>
    <Stack.Screen name="SubjectDetail" component={SubjectDetailScreen} />
    <Stack.Screen name="Simulator" component={SimulatorScreen} />
    <Stack.Screen name="SkipPlanner" component={SkipPlannerScreen} />
    <Stack.Screen name="CatchUp" component={CatchUpScreen} />
    <Stack.Screen name="TermAttendance" component={TermAttendanceScreen} />
  </>
);
