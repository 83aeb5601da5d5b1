import { z } from "zod";
import { instantSchema } from "../validation/fieldSchemas";

export const MAX_CRASH_RECORD_COUNT = 10;
const MAX_FRAME_COUNT = 12;

export const appVersionSchema = z.string().min(1).max(40);
const errorNameSchema = z.string().regex(/^[A-Za-z]{0,40}Error$/);
const screenNameSchema = z.string().regex(/^\w{1,60}$/);
const frameSchema = z.string().regex(/^[\w$.]{1,80}:\d{1,9}:\d{1,9}$/);

/** Has no field for free text, because an error's message can quote what the user wrote. */
export const crashRecordSchema = z.object({
  occurredAt: instantSchema,
  appVersion: appVersionSchema,
  /** The route whose error boundary caught the error, or null if it was uncaught. */
  screenName: screenNameSchema.nullable(),
  errorName: errorNameSchema,
  /** `function:line:column`, innermost first. */
  frames: z.array(frameSchema).max(MAX_FRAME_COUNT),
});
export type CrashRecord = z.infer<typeof crashRecordSchema>;

export const crashRecordsSchema = z.array(crashRecordSchema).max(MAX_CRASH_RECORD_COUNT);

/** A line of a Hermes or V8 stack. The groups are the function name and `line:column`. */
const FRAME_PATTERN = /^ +at (?:([\w$.]+) \()?.*:(\d+:\d+)\)?$/gm;

function listFrames({ stack = "", message }: Error): string[] {
  // The stack starts with the message, whose own lines can look like frames.
  const messageIndex = stack.indexOf(`${message}\n`);
  if (messageIndex === -1) return [];

  return [...stack.slice(messageIndex + message.length).matchAll(FRAME_PATTERN)]
    .map(([, functionName = "anonymous", position]) => `${functionName}:${position}`)
    .filter((frame) => frameSchema.safeParse(frame).success)
    .slice(0, MAX_FRAME_COUNT);
}

/** Reduces a thrown value to its type and its positions in the code. */
export function redactError(error: unknown): Pick<CrashRecord, "errorName" | "frames"> {
  if (!(error instanceof Error)) return { errorName: "UnknownError", frames: [] };
  return { errorName: errorNameSchema.catch("Error").parse(error.name), frames: listFrames(error) };
}
