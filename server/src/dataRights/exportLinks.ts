import { areHashesEqual } from "../security/areHashesEqual";
import { createKeyedHash } from "../security/createKeyedHash";

export const ARCHIVE_RESOURCE = "archive";

export interface ExportLink {
  jobId: string;
  /** `ARCHIVE_RESOURCE` or a media URL. */
  resource: string;
}

const PATH_PATTERN = /^\/([\w-]{1,128})\/([0-9a-f]{64})\/(.+)$/;

/** Each resource has its own signature, so that a link to one photo opens nothing else. */
function signLink({ jobId, resource }: ExportLink): string {
  return createKeyedHash("exportLink", `${jobId}/${resource}`);
}

/** The result is relative to the URL of the HTTP functions. */
export function formatExportLink(link: ExportLink): string {
  return `handleExportRequest/${link.jobId}/${signLink(link)}/${link.resource}`;
}

/** `path` follows the function's name. Returns null unless its signature is valid. */
export function parseExportLink(path: string): ExportLink | null {
  const [, jobId, signature, resource] = PATH_PATTERN.exec(path) ?? [];
  if (!jobId || !signature || !resource) return null;

  const link = { jobId, resource };
  return areHashesEqual(signature, signLink(link)) ? link : null;
}
