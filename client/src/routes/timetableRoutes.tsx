export type TimetableRouteParams = {
  SubjectForm: { subjectId?: string } | undefined;
  ExtraClass: { subjectId?: string } | undefined;
  Terms: undefined;
};

export const timetableRoutes = <></>;
