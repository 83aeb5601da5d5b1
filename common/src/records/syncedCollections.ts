import { z } from "zod";
import { attendanceMarkSchema } from "../attendance/attendanceMark";
import { budgetSchema, expenseSchema } from "../budget/budgetRecords";
import { conversationStateSchema } from "../chats/conversationState";
import { courseGradeSchema } from "../grades/courseGrade";
import { taskSchema } from "../tasks/task";
import {
  classSlotSchema,
  holidaySchema,
  subjectSchema,
  termSchema,
} from "../timetable/timetableRecords";
import { settingSchema } from "./setting";

const recordTypesSchema = z.object({
  terms: termSchema,
  subjects: subjectSchema,
  classSlots: classSlotSchema,
  attendanceMarks: attendanceMarkSchema,
  holidays: holidaySchema,
  tasks: taskSchema,
  courseGrades: courseGradeSchema,
  budgets: budgetSchema,
  expenses: expenseSchema,
  settings: settingSchema,
  conversationStates: conversationStateSchema,
});

type RecordTypes = z.infer<typeof recordTypesSchema>;

/** A subcollection of `users/{uid}` that is kept on the device and synced. */
export type CollectionName = keyof RecordTypes;
export type SyncedRecord<Name extends CollectionName = CollectionName> = RecordTypes[Name];

export const COLLECTION_NAMES: readonly CollectionName[] = recordTypesSchema.keyof().options;

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<SyncedRecord<Name>> } =
  recordTypesSchema.shape;

/** The result of an edit, as pure logic returns it and the record store applies it. */
export type RecordChanges = {
  [Name in CollectionName]?: {
    save?: readonly SyncedRecord<Name>[];
    removeIds?: readonly string[];
  };
};
