export type AttendanceRouteParams = {
  SubjectDetail: { subjectId: string };
  Simulator: { subjectId: string };
  TermAttendance: { termId: string };
};

export const attendanceRoutes = <></>;
