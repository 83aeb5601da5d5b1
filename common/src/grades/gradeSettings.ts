import { z } from "zod";
import type { SettingDefinition } from "../records/setting";
import type { CourseGrade } from "./courseGrade";

export const GRADE_SCALES = [4, 5, 7, 10, 20, 100];
export const MAX_UPCOMING_CREDITS = 999;

export const GRADE_SCALE_SETTING: SettingDefinition<number> = {
  id: "gradeScaleMax",
  schema: z.literal(GRADE_SCALES),
  defaultValue: 10,
};

export const TARGET_CGPA_SETTING: SettingDefinition<number | null> = {
  id: "targetCgpa",
  schema: z.number().positive().nullable(),
  defaultValue: null,
};

/** The credits over which the target CGPA is to be reached. */
export const UPCOMING_CREDITS_SETTING: SettingDefinition<number | null> = {
  id: "upcomingCredits",
  schema: z.number().positive().nullable(),
  defaultValue: null,
};

/** Returns a grade that rules out `scaleMax`, if there is one. */
export function findGradeAboveScale(
  grades: readonly CourseGrade[],
  scaleMax: number,
): CourseGrade | undefined {
  return grades.find(({ gradePoint }) => typeof gradePoint === "number" && gradePoint > scaleMax);
}
