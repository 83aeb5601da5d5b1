export type ImportRouteParams = {
  ShareTimetable: undefined;
  ScanTimetable: undefined;
  CalendarImport: undefined;
};

export const importRoutes = <></>;
