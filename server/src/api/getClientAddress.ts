import type { Request } from "firebase-functions/https";

/** Google's front end appends the peer address to `X-Forwarded-For`; earlier entries can be forged. */
export function getClientAddress(request: Request): string {
  return request.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? request.ip ?? "unknown";
}
