import { z } from "zod";
import { DAY_MS } from "../dates/durations";
import { attachmentSchema } from "../media/attachment";
import { mediaUrlSchema } from "../media/mediaUrl";
import { createTextSchema, idSchema, instantSchema } from "../validation/fieldSchemas";
import { appVersionSchema, crashRecordsSchema } from "./crashRecord";

export const MAX_BUG_REPORT_LENGTH = 2000;
export const BUG_REPORT_RETENTION_MS = 180 * DAY_MS;

/** `bugReports/{id}`, readable only by moderators. */
export const bugReportSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: createTextSchema(MAX_BUG_REPORT_LENGTH),
  screenshotUrl: mediaUrlSchema.nullable(),
  screenshotWidth: attachmentSchema.shape.width,
  screenshotHeight: attachmentSchema.shape.height,
  appVersion: appVersionSchema,
  /** The operating system and its version, such as "iOS 18.2". */
  systemVersion: z.string().max(60),
  crashRecords: crashRecordsSchema,
  createdAt: instantSchema,
});
export type BugReport = z.infer<typeof bugReportSchema>;

export const bugReportRequestSchema = bugReportSchema.omit({ userId: true, createdAt: true });
export type BugReportRequest = z.infer<typeof bugReportRequestSchema>;
