import { GRADE_DECIMAL_COUNT, type CourseGrade } from "./courseGrade";

// Sums use fixed-point integers: in binary floating point, 8.325 would round down to 8.32.
const FIXED_POINT_FACTOR = 10 ** GRADE_DECIMAL_COUNT;

type WeightedGrade = Pick<CourseGrade, "credits" | "gradePoint">;

function toFixedPoint(value: number): number {
  return Math.round(value * FIXED_POINT_FACTOR);
}

/** Skips pass/fail courses. Both totals are fixed-point. */
function sumGrades(grades: readonly WeightedGrade[]) {
  let pointTotal = 0;
  let creditTotal = 0;
  for (const { gradePoint, credits } of grades) {
    if (typeof gradePoint !== "number") continue;
    pointTotal += toFixedPoint(gradePoint) * toFixedPoint(credits);
    creditTotal += toFixedPoint(credits);
  }
  return { pointTotal, creditTotal };
}

function divideToHundredths(pointTotal: number, creditTotal: number): number {
  return (pointTotal * 100) / (creditTotal * FIXED_POINT_FACTOR);
}

/** The credit-weighted mean, rounded half up to two decimals. Null without a numeric grade. */
export function calculateGpa(grades: readonly WeightedGrade[]): number | null {
  const { pointTotal, creditTotal } = sumGrades(grades);
  return creditTotal === 0 ? null : Math.round(divideToHundredths(pointTotal, creditTotal)) / 100;
}

/** The credits that weigh in `calculateGpa`. */
export function sumGradedCredits(grades: readonly WeightedGrade[]): number {
  return sumGrades(grades).creditTotal / FIXED_POINT_FACTOR;
}

export interface CgpaTarget {
  targetCgpa: number;
  upcomingCredits: number;
}

type TargetProjection =
  | { status: "reachable"; requiredGpa: number }
  | { status: "unreachable"; maxCgpa: number }
  | { status: "guaranteed" };

/** `requiredGpa` is rounded up and `maxCgpa` down, so that neither promises too much. */
export function projectTarget(
  grades: readonly WeightedGrade[],
  { targetCgpa, upcomingCredits }: CgpaTarget,
  scaleMax: number,
): TargetProjection {
  const current = sumGrades(grades);
  const maximum = sumGrades([{ gradePoint: scaleMax, credits: upcomingCredits }]);
  const finalCreditTotal = current.creditTotal + maximum.creditTotal;
  const requiredPoints = toFixedPoint(targetCgpa) * finalCreditTotal - current.pointTotal;

  if (requiredPoints <= 0) return { status: "guaranteed" };
  if (requiredPoints > maximum.pointTotal) {
    const hundredths = divideToHundredths(
      current.pointTotal + maximum.pointTotal,
      finalCreditTotal,
    );
    return { status: "unreachable", maxCgpa: Math.floor(hundredths) / 100 };
  }
  const hundredths = divideToHundredths(requiredPoints, maximum.creditTotal);
  return { status: "reachable", requiredGpa: Math.ceil(hundredths) / 100 };
}
