import type { LocalDate } from "@quadmate/common/dates/localDate";
import type { AreaLevel } from "@quadmate/common/holidays/holidayAreaSetting";
import type { EditScope } from "@quadmate/common/timetable/schedule";
import { HolidayAreaScreen } from "../screens/holidays/HolidayAreaScreen";
import { HolidayFormScreen } from "../screens/holidays/HolidayFormScreen";
import { HolidayImportScreen } from "../screens/holidays/HolidayImportScreen";
import { HolidaysScreen } from "../screens/holidays/HolidaysScreen";
import { PastTermScreen } from "../screens/terms/PastTermScreen";
import { TermFormScreen } from "../screens/terms/TermFormScreen";
import { TermsScreen } from "../screens/terms/TermsScreen";
import { ClassFormScreen } from "../screens/timetable/classForm/ClassFormScreen";
import { ExtraClassScreen } from "../screens/timetable/ExtraClassScreen";
import { SubjectFormScreen } from "../screens/timetable/subjectForm/SubjectFormScreen";
import type { GridCell } from "../screens/timetable/subjectForm/useSubjectDefaults";
import { SubstituteDayScreen } from "../screens/timetable/SubstituteDayScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export type TimetableRouteParams = {
  SubjectForm: { subjectId?: string; cell?: GridCell } | undefined;
  ClassForm: { slotId: string; date: LocalDate; scope: EditScope };
  ExtraClass: { subjectId?: string; date?: LocalDate } | undefined;
  SubstituteDay: { date: LocalDate } | undefined;
  Terms: undefined;
  TermForm: { termId?: string } | undefined;
  PastTerm: { termId: string };
  Holidays: undefined;
  HolidayForm: { date: LocalDate } | undefined;
  HolidayImport: undefined;
  HolidayArea: { level: AreaLevel; parentCode: string | null };
};

export const timetableRoutes = (
  <>
    <Stack.Screen name="SubjectForm" component={SubjectFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ClassForm" component={ClassFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ExtraClass" component={ExtraClassScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="SubstituteDay" component={SubstituteDayScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="TermForm" component={TermFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="PastTerm" component={PastTermScreen} />
    <Stack.Screen name="Holidays" component={HolidaysScreen} />
    <Stack.Screen name="HolidayForm" component={HolidayFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="HolidayImport" component={HolidayImportScreen} />
    <Stack.Screen name="HolidayArea" component={HolidayAreaScreen} />
  </>
);
