import { randomBytes, randomUUID } from "node:crypto";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import type { MediaStore } from "../../client/src/interfaces/MediaStore";
import type { Backend } from "../../client/src/services/backend/createBackend";
import { createHttpMediaStore } from "../../client/src/services/media/createHttpMediaStore";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function createJpegBytes(byteCount = 64): Buffer<ArrayBuffer> {
  return Buffer.concat([JPEG_SIGNATURE, randomBytes(byteCount - JPEG_SIGNATURE.length)]);
}

const DEFAULT_BYTES = createJpegBytes();

/** The app's own `MediaStore`, for which every local file contains `bytes`. */
export function createMediaStore(client: Backend, bytes = DEFAULT_BYTES): MediaStore {
  return createHttpMediaStore(client, async ({ url, headers }) => {
    const response = await fetch(url, { method: "PUT", headers, body: bytes });
    return { status: response.status, body: await response.text() };
  });
}

/** Declares the type `image/jpeg`, whatever `bytes` holds. Resolves to the media URL. */
export async function uploadMedia(
  client: Backend,
  audience: UploadAudience,
  { bytes, mediaId = randomUUID() }: { bytes?: Buffer<ArrayBuffer>; mediaId?: string } = {},
): Promise<string> {
  const file = { uri: "file:///photo.jpg", mimeType: "image/jpeg", width: 4, height: 3 } as const;
  return (await createMediaStore(client, bytes).upload(file, { mediaId, audience })).url;
}

export async function downloadMedia(client: Backend, mediaUrl: string, range?: string) {
  const { uri, headers } = await createMediaStore(client).getSource(mediaUrl);
  const response = await fetch(uri, { headers: { ...headers, ...(range && { Range: range }) } });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
}

export async function getDownloadStatus(client: Backend, mediaUrl: string): Promise<number> {
  return (await downloadMedia(client, mediaUrl)).status;
}
