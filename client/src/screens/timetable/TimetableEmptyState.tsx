export function TimetableEmptyState() {
  return null;
}
