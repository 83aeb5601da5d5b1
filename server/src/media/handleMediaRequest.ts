import { ApiError } from "@quadmate/common/api/ApiError";
import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import type { Response } from "express";
import { onRequest, type Request } from "firebase-functions/https";
import { authorizeUser, type AccessLevel } from "../api/accessGuards";
import type { UserContext } from "../api/handlerTypes";
import { toReportedError } from "../api/toReportedError";
import { blobStore } from "./blobStore";
import { canDownload } from "./mediaAccess";
import { findMediaFile, type MediaFile } from "./mediaFiles";
import { parseMediaId, parseUpload, verifyCallerId } from "./parseMediaRequest";
import { removeMedia } from "./removeMedia";
import { PRIVATE_FILE_HEADERS, sendBlob } from "./sendBlob";
import { storeUpload } from "./storeUpload";
import { encryptViewOncePhoto } from "./viewOnceEncryption";

/** A request holds a few copies of a file of up to 8 MB, on an instance of 512 MiB. */
const MAX_CONCURRENT_REQUESTS = 16;

const FORBIDDEN_STATUS = 403;
const STATUSES_BY_REASON: Record<string, number> = {
  invalidRequest: 400,
  unauthenticated: 401,
  notFound: 404,
  mediaTooLarge: 413,
  mediaUnsupported: 415,
  uploadQuotaExceeded: 429,
  serverError: 500,
};

async function authorizeCaller(request: Request, accessLevel: AccessLevel): Promise<UserContext> {
  const now = Date.now();
  return { now, user: await authorizeUser(await verifyCallerId(request), accessLevel, now) };
}

async function sendViewOncePhoto(
  response: Response,
  { id, blobId, byteCount }: MediaFile,
  recipientId: string,
): Promise<void> {
  const bytes = await blobStore.read(blobId, { start: 0, end: byteCount - 1 });
  response
    .set(PRIVATE_FILE_HEADERS)
    .type("application/octet-stream")
    .end(encryptViewOncePhoto(bytes, { mediaUrl: toMediaUrl(id), recipientId }));
}

/** A file that the caller may not read is indistinguishable from a missing one. */
async function handleDownload(request: Request, response: Response): Promise<void> {
  const context = await authorizeCaller(request, "member");
  const file = await findMediaFile(parseMediaId(request));
  if (!file || !(await canDownload(file, context))) throw new ApiError("notFound", "not found");
  if (file.audience.kind === "viewOnce") await sendViewOncePhoto(response, file, context.user.id);
  else await sendBlob(request, response, file);
}

async function handleUpload(request: Request, response: Response): Promise<void> {
  const context = await authorizeCaller(request, "active");
  await storeUpload(parseUpload(request), context);
  response.status(204).end();
}

async function handleRemoval(request: Request, response: Response): Promise<void> {
  const { user } = await authorizeCaller(request, "member");
  await removeMedia({ mediaUrl: toMediaUrl(parseMediaId(request)), ownerId: user.id });
  response.status(204).end();
}

function routeRequest(request: Request, response: Response): Promise<void> {
  switch (request.method) {
    case "GET":
    case "HEAD":
      return handleDownload(request, response);
    case "PUT":
      return handleUpload(request, response);
    case "DELETE":
      return handleRemoval(request, response);
    default:
      throw new ApiError("invalidRequest", `method ${request.method} is not supported`);
  }
}

export const handleMediaRequest = onRequest(
  { concurrency: MAX_CONCURRENT_REQUESTS },
  async (request, response) => {
    try {
      await routeRequest(request, response);
    } catch (error) {
      const { reason, message, params } = toReportedError(error);
      response
        .status(STATUSES_BY_REASON[reason] ?? FORBIDDEN_STATUS)
        .set("Cache-Control", "no-store")
        .json({ message, details: { reason, params } });
    }
  },
);
