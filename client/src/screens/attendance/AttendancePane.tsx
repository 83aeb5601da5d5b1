export function AttendancePane() {
  return null;
}
