import { DAY_MS } from "@quadmate/common/dates/durations";
import { PAIRING_LIFETIME_DAYS } from "@quadmate/common/pairing/pairedDevice";
import { parseCookie } from "cookie";
import type { Request, Response } from "express";
import { areHashesEqual } from "../security/areHashesEqual";
import { createKeyedHash } from "../security/createKeyedHash";

/** The only cookie that Firebase Hosting forwards to a function. */
const COOKIE_NAME = "__session";

export function readSessionToken(request: Request): string | null {
  return parseCookie(request.get("cookie") ?? "")[COOKIE_NAME] || null;
}

/** The path is `/` because a function does not see its own path prefix. */
export function setSessionCookie(response: Response, token: string, isPersistent = false): void {
  response.cookie(COOKIE_NAME, token, {
    httpOnly: true,
    sameSite: "lax",
    secure: response.req.secure,
    path: "/",
    maxAge: isPersistent ? PAIRING_LIFETIME_DAYS * DAY_MS : undefined,
  });
}

export function createCsrfToken(sessionToken: string): string {
  return createKeyedHash("companionCsrf", sessionToken);
}

export function isValidCsrfToken(csrfToken: string, sessionToken: string): boolean {
  return areHashesEqual(csrfToken, createCsrfToken(sessionToken));
}
