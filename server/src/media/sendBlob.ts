import type { Request, Response } from "express";
import { blobStore } from "./blobStore";

const UNSATISFIABLE_RANGE = -1;

export const PRIVATE_FILE_HEADERS = {
  "Cache-Control": "private, no-store",
  "X-Content-Type-Options": "nosniff",
};

export interface StoredBlob {
  blobId: string;
  mimeType: string;
  byteCount: number;
}

/** Honours the first range of a `Range` header; iOS plays no audio from a server that does not. */
export async function sendBlob(
  request: Request,
  response: Response,
  { blobId, mimeType, byteCount }: StoredBlob,
): Promise<void> {
  response.set({ ...PRIVATE_FILE_HEADERS, "Accept-Ranges": "bytes" });

  const ranges = request.range(byteCount);
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set("Content-Range", `bytes */${byteCount}`).end();
    return;
  }

  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  const bytes = await blobStore.read(blobId, range ?? { start: 0, end: byteCount - 1 });
  if (range) {
    response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${byteCount}`);
  }
  response.type(mimeType).set("Content-Length", String(bytes.length)).end(bytes);
}
