export interface AttendanceCounts {
  attendedCount: number;
  skippedCount: number;
}

interface AttendanceInput extends AttendanceCounts {
  targetPct: number;
}

export type AttendanceStatus = "empty" | "safe" | "atLimit" | "belowTarget" | "unreachable";

export interface Attendance extends AttendanceInput {
  totalCount: number;
  /** Rounded down. Null when no class is counted. */
  percentage: number | null;
  skippableCount: number;
  /** Consecutive classes to attend to reach the target. Null when it is unreachable. */
  requiredCount: number | null;
  meetsTarget: boolean;
  status: AttendanceStatus;
}

/** Every formula is scaled by 100 so that only integers are divided. */
export function calculateAttendance(input: AttendanceInput): Attendance {
  const { attendedCount, skippedCount, targetPct } = input;
  const totalCount = attendedCount + skippedCount;
  const surplus = 100 * attendedCount - targetPct * totalCount;
  const skippableCount = Math.max(0, Math.floor(surplus / targetPct));
  const requiredCount = calculateRequiredCount(surplus, targetPct);

  return {
    attendedCount,
    skippedCount,
    targetPct,
    totalCount,
    percentage: calculatePercentage(input),
    skippableCount,
    requiredCount,
    meetsTarget: surplus >= 0,
    status: getStatus(totalCount, skippableCount, requiredCount),
  };
}

/** Rounds down, so that 74.6% never reads as a met target of 75%. */
export function calculatePercentage(counts: AttendanceCounts): number | null {
  const totalCount = counts.attendedCount + counts.skippedCount;
  return totalCount === 0 ? null : Math.floor((100 * counts.attendedCount) / totalCount);
}

function calculateRequiredCount(surplus: number, targetPct: number): number | null {
  if (surplus >= 0) return 0;
  if (targetPct === 100) return null;
  return Math.ceil(-surplus / (100 - targetPct));
}

function getStatus(
  totalCount: number,
  skippableCount: number,
  requiredCount: number | null,
): AttendanceStatus {
  if (totalCount === 0) return "empty";
  if (requiredCount === null) return "unreachable";
  if (requiredCount > 0) return "belowTarget";
  return skippableCount > 0 ? "safe" : "atLimit";
}
