import { z } from "zod";
import { idSchema } from "../validation/fieldSchemas";

const URL_PREFIX = "media/";

/** An upload's id must be a plain UUID, so no client can take an id with this prefix. */
export const EVIDENCE_ID_PREFIX = "evidence-";

export function toMediaUrl(mediaId: string): string {
  return URL_PREFIX + mediaId;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(URL_PREFIX.length);
}

export function isEvidenceUrl(mediaUrl: string): boolean {
  return getMediaId(mediaUrl).startsWith(EVIDENCE_ID_PREFIX);
}

/** Relative, so that no document can point a phone and its ID token at another host. */
export const mediaUrlSchema = z
  .string()
  .startsWith(URL_PREFIX)
  .refine((mediaUrl) => idSchema.safeParse(getMediaId(mediaUrl)).success);
