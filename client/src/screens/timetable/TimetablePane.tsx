export function TimetablePane() {
  return null;
}
