import { SECOND_MS } from "@quadmate/common/dates/durations";

/** Formats as `m:ss`, rounded down. */
export function formatClipDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
