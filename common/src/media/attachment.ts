import { z } from "zod";
import { MAX_IMAGE_DIMENSION } from "./mediaLimits";
import { mediaTypeSchema } from "./mediaTypes";
import { mediaUrlSchema } from "./mediaUrl";

const dimensionSchema = z.int().min(1).max(MAX_IMAGE_DIMENSION);

/** A file that waits on the device for its upload. Audio has no dimensions. */
export const attachmentSchema = z.object({
  mediaUrl: mediaUrlSchema,
  mimeType: mediaTypeSchema,
  width: dimensionSchema.nullable(),
  height: dimensionSchema.nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
