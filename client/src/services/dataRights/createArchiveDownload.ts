import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { lightFormat } from "date-fns/lightFormat";
import type { ArchiveDownload } from "../../interfaces/DataRightsServices";
import { awaitResponse } from "../backend/awaitResponse";

/** Well below the 32 MB to which Cloud Functions limits a response. */
export const RANGE_BYTES = 2_000_000;
const RANGE_TIMEOUT_MS = 2 * MINUTE_MS;

/** `end` is exclusive. */
async function fetchRange(
  url: string,
  start: number,
  end: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url, { headers: { Range: `bytes=${start}-${end - 1}` } });
  if (!response.ok) throw new Error(`status is ${response.status}, expected 206`);

  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length !== end - start) {
    throw new Error(`the response has ${bytes.length} bytes, expected ${end - start}`);
  }
  return bytes;
}

function throwDownloadFailure(error: unknown): never {
  throw new ApiError("archiveDownloadFailed", String(error));
}

/** `onProgress` receives the downloaded fraction after each range. */
export function createArchiveDownload(
  { url, byteCount }: { url: string; byteCount: number },
  now: number,
  onProgress: (fraction: number) => void,
): ArchiveDownload {
  return {
    // The name includes `now`, because iOS refuses to create a file whose name is taken.
    fileName: `quadmate-data-${lightFormat(now, "yyyy-MM-dd-HHmmss")}.zip`,
    async readChunks(onChunk) {
      for (let start = 0; start < byteCount; start += RANGE_BYTES) {
        const end = Math.min(start + RANGE_BYTES, byteCount);
        const response = awaitResponse(fetchRange(url, start, end), RANGE_TIMEOUT_MS);
        onChunk(await response.catch(throwDownloadFailure));
        onProgress(end / byteCount);
      }
    },
  };
}
