import type { MediaType } from "@quadmate/common/media/mediaTypes";

const HEADER_BYTES = 12;

/** Signatures are Latin-1 text. iOS records the brand `M4A `; Android `mp42` or `isom`. */
const SIGNATURES: { mimeType: MediaType; offset: number; signature: string }[] = [
  { mimeType: "image/jpeg", offset: 0, signature: "\xFF\xD8\xFF" },
  { mimeType: "image/png", offset: 0, signature: "\x89PNG\r\n\x1A\n" },
  { mimeType: "image/gif", offset: 0, signature: "GIF87a" },
  { mimeType: "image/gif", offset: 0, signature: "GIF89a" },
  { mimeType: "audio/mp4", offset: 4, signature: "ftypM4A " },
  { mimeType: "audio/mp4", offset: 4, signature: "ftypmp42" },
  { mimeType: "audio/mp4", offset: 4, signature: "ftypisom" },
];

/** Identifies a supported type by its leading bytes, whatever the uploader declared. */
export function detectMediaType(bytes: Buffer): MediaType | null {
  const header = bytes.toString("latin1", 0, HEADER_BYTES);
  const match = SIGNATURES.find(({ offset, signature }) => header.startsWith(signature, offset));
  return match?.mimeType ?? null;
}
