export function TimetableActions() {
  return null;
}
