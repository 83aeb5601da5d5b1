import { z } from "zod";
import { DAY_MS, MINUTE_MS } from "../dates/durations";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

export const EXPORT_LIFETIME_DAYS = 7;
export const EXPORT_LIFETIME_MS = EXPORT_LIFETIME_DAYS * DAY_MS;
/** Longer than the function that builds an archive can run. */
export const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export const ARCHIVE_MIME_TYPE = "application/zip";
/** Older uploads beyond this total are exported only as links. */
export const MAX_ARCHIVE_MEDIA_MB = 250;

/** `users/{uid}/exportJobs/{id}`. */
export const exportJobSchema = z.object({
  id: idSchema,
  userId: idSchema,
  state: z.enum(["queued", "ready", "failed"]),
  /** Relative to the URL of the HTTP functions. Null until the job is ready. */
  fileUrl: z.string().nullable(),
  /** The size of the archive, and 0 until it is built. */
  byteCount: z.int(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export type ExportStatus = ExportJob["state"] | "none";

/** Unlike `job.state`, this allows for expiry and for a function that crashed. */
export function getExportStatus(job: ExportJob | null, now: number): ExportStatus {
  if (!job || job.expiresAt <= now) return "none";
  if (job.state === "queued" && job.createdAt + EXPORT_TIMEOUT_MS <= now) return "failed";
  return job.state;
}
