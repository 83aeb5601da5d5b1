import type { SubjectTime } from "@quadmate/common/timetable/subjectTimes";
import {
  MAX_CODE_LENGTH,
  MAX_SECTION_LENGTH,
  subjectSchema,
} from "@quadmate/common/timetable/timetableRecords";
import { z } from "zod";
import { createOptionalTextSchema } from "../fields/classFormSchemas";

export const subjectFormSchema = subjectSchema
  .pick({ name: true, targetPct: true, colorIndex: true })
  .extend({
    code: createOptionalTextSchema(MAX_CODE_LENGTH),
    section: createOptionalTextSchema(MAX_SECTION_LENGTH),
    /** Null until the user picks one. The name suggests it meanwhile. */
    iconName: subjectSchema.shape.iconName.nullable(),
    /** Each time has been validated by the sheet that edits it. */
    times: z.array(z.custom<SubjectTime>()),
  });

export type SubjectFormValues = z.input<typeof subjectFormSchema>;
export type SubjectFormOutput = z.output<typeof subjectFormSchema>;
