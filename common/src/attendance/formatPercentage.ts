export function formatPercentage(percentage: number | null): string {
  return percentage === null ? "—" : `${percentage}%`;
}
