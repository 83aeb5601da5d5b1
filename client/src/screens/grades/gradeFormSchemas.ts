import {
  courseGradeSchema,
  GRADE_DECIMAL_COUNT,
  MAX_CREDITS,
  MIN_CREDITS,
} from "@quadmate/common/grades/courseGrade";
import { MAX_UPCOMING_CREDITS } from "@quadmate/common/grades/gradeSettings";
import { parseDecimal } from "@quadmate/common/grades/parseDecimal";
import { z } from "zod";
import { i18n } from "../../translations/i18n";

const GPA_DECIMAL_COUNT = 2;
const MIN_TARGET_CGPA = 1;

function createDecimalSchema(decimalCount: number) {
  return z.string().transform((text, context) => {
    const result = parseDecimal(text, decimalCount);
    if (result.ok) return result.value;
    const message = i18n.t(`grades:numberErrors.${result.errorCode}`, { decimalCount });
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

function createRangeSchema(min: number, max: number, decimalCount = GRADE_DECIMAL_COUNT) {
  const message = i18n.t("grades:numberErrors.range", { min, max });
  return createDecimalSchema(decimalCount).pipe(z.number().min(min, message).max(max, message));
}

/** `gradePoint` is validated only while `result` is `graded`. */
export function createGradeFormSchema(scaleMax: number) {
  const baseSchema = courseGradeSchema
    .pick({ name: true, term: true, replacedGradeId: true })
    .extend({ credits: createRangeSchema(MIN_CREDITS, MAX_CREDITS) });
  const gradePointSchema = createDecimalSchema(GRADE_DECIMAL_COUNT).pipe(
    z.number().max(scaleMax, i18n.t("grades:numberErrors.aboveScale", { scaleMax })),
  );

  return z.discriminatedUnion("result", [
    baseSchema.extend({ result: z.literal("graded"), gradePoint: gradePointSchema }),
    baseSchema.extend({ result: z.enum(["pass", "fail"]), gradePoint: z.string() }),
  ]);
}
export type GradeFormInput = z.input<ReturnType<typeof createGradeFormSchema>>;
export type GradeFormOutput = z.output<ReturnType<typeof createGradeFormSchema>>;

export function createTargetFormSchema(scaleMax: number) {
  return z.object({
    targetCgpa: createRangeSchema(MIN_TARGET_CGPA, scaleMax, GPA_DECIMAL_COUNT),
    upcomingCredits: createRangeSchema(MIN_CREDITS, MAX_UPCOMING_CREDITS),
  });
}
