export function UpcomingTasks() {
  return null;
}
