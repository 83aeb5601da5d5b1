import { ApiError } from "@quadmate/common/api/ApiError";
import { uploadAudienceSchema } from "@quadmate/common/media/mediaAudience";
import { idSchema } from "@quadmate/common/validation/fieldSchemas";
import type { Request } from "firebase-functions/https";
import { z } from "zod";
import { auth } from "../database/firebaseAdmin";
import type { Upload } from "./storeUpload";

const uploadSchema = z.object({
  mediaId: z.uuid(),
  audience: uploadAudienceSchema,
  bytes: z.instanceof(Buffer),
});

export async function verifyCallerId(request: Request): Promise<string> {
  const idToken = request.get("Authorization")?.replace(/^Bearer /, "") ?? "";
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch {
    throw new ApiError("unauthenticated", "the Authorization header has no valid ID token");
  }
}

export function parseMediaId(request: Request): string {
  const mediaId = idSchema.safeParse(/\/media\/([^/]+)$/.exec(request.path)?.[1]).data;
  if (!mediaId) throw new ApiError("notFound", "not found");
  return mediaId;
}

/** The query holds the fields of the audience; one that is null is left out. */
export function parseUpload(request: Request): Upload {
  const result = uploadSchema.safeParse({
    mediaId: parseMediaId(request),
    audience: { collegeId: null, ...request.query },
    bytes: request.rawBody,
  });
  if (!result.success) throw new ApiError("invalidRequest", z.prettifyError(result.error));
  return result.data;
}
