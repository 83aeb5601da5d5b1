import { z } from "zod";

export const mediaTypeSchema = z.enum(["image/jpeg", "image/png", "image/gif", "audio/mp4"]);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/gif": "gif",
  "audio/mp4": "m4a",
};
