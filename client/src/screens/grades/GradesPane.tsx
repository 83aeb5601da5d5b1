export function GradesPane() {
  return null;
}
