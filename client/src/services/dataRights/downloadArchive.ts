import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { lightFormat } from "date-fns/lightFormat";
import type { DownloadedArchive } from "../../interfaces/DataRightsServices";
import { awaitResponse } from "../backend/awaitResponse";

/** Well below the 32 MB to which Cloud Functions limits a response. */
export const RANGE_BYTES = 2_000_000;
const RANGE_TIMEOUT_MS = 2 * MINUTE_MS;

/** `end` is exclusive. */
async function fetchRange(url: string, start: number, end: number): Promise<Uint8Array> {
  const response = await fetch(url, { headers: { Range: `bytes=${start}-${end - 1}` } });
  if (!response.ok) throw new Error(`status is ${response.status}, expected 206`);

  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length !== end - start) {
    throw new Error(`the response has ${bytes.length} bytes, expected ${end - start}`);
  }
  return bytes;
}

/** Downloads an export in ranges. Rejects with `archiveDownloadFailed`. */
export async function downloadArchive(
  url: string,
  byteCount: number,
  now: number,
): Promise<DownloadedArchive> {
  const bytes = new Uint8Array(byteCount);
  try {
    for (let start = 0; start < byteCount; start += RANGE_BYTES) {
      const end = Math.min(start + RANGE_BYTES, byteCount);
      bytes.set(await awaitResponse(fetchRange(url, start, end), RANGE_TIMEOUT_MS), start);
    }
  } catch (error) {
    throw new ApiError("archiveDownloadFailed", String(error));
  }
  // The name includes `now`, because iOS refuses to create a file whose name is taken.
  return { fileName: `quadmate-data-${lightFormat(now, "yyyy-MM-dd-HHmmss")}.zip`, bytes };
}
