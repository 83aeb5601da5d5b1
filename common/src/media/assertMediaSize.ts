import { ApiError } from "../api/ApiError";
import { MAX_MEDIA_BYTES, MEGABYTE } from "./mediaLimits";

export function assertMediaSize(byteCount: number): void {
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new ApiError("mediaTooLarge", `byteCount ${byteCount} exceeds ${MAX_MEDIA_BYTES}`, {
      maxMegabytes: MAX_MEDIA_BYTES / MEGABYTE,
    });
  }
}
