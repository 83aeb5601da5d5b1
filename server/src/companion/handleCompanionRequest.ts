import type { Response } from "express";
import { onRequest, type Request } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import { z } from "zod";
import { withPageAssets } from "../pages/pageAssets";
import { sendPage } from "../pages/sendPage";
import { generateSessionToken, resumeSession } from "../pairing/pairingSessions";
import type { CompanionRequest } from "./companionRequest";
import { handleFormSubmission } from "./handleFormSubmission";
import { handlePageView } from "./handlePageView";
import {
  createCsrfToken,
  isValidCsrfToken,
  readSessionToken,
  setSessionCookie,
} from "./sessionCookie";
import { createErrorPage } from "./views/entryPages";

const formSchema = z.record(z.string(), z.string().max(10_000)).catch({});

const STALE_FORM_PAGE = createErrorPage(
  "This page is out of date",
  "Nothing was changed. Check that your browser allows cookies, then reload.",
);
const FAILURE_PAGE = createErrorPage(
  "That didn’t load",
  "Your data is safe. Try again in a moment.",
);

async function authenticateRequest(
  request: Request,
  response: Response,
  token: string,
): Promise<CompanionRequest> {
  const now = Date.now();
  const session = await resumeSession(token, now);
  return { request, response, now, session, csrfToken: createCsrfToken(token) };
}

async function routeRequest(request: Request, response: Response): Promise<void> {
  let token = readSessionToken(request);

  if (request.method === "POST") {
    const values = formSchema.parse(request.body);
    if (token === null || !isValidCsrfToken(values.csrfToken ?? "", token)) {
      return sendPage(response.status(403), STALE_FORM_PAGE);
    }
    return handleFormSubmission(await authenticateRequest(request, response, token), values);
  }

  // A visitor's token belongs to no session. It binds the code form's CSRF token to this browser.
  if (token === null) {
    token = generateSessionToken();
    setSessionCookie(response, token);
  }
  return handlePageView(await authenticateRequest(request, response, token));
}

export const handleCompanionRequest = onRequest(
  withPageAssets((request, response) =>
    routeRequest(request, response).catch((error: unknown) => {
      logError("companion request failed", error);
      sendPage(response.status(500), FAILURE_PAGE);
    }),
  ),
);
