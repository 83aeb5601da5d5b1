import { ApiError } from "@quadmate/common/api/ApiError";
import { error as logError } from "firebase-functions/logger";
import { createTransport } from "nodemailer";
import { z } from "zod";
import { getEnvironmentVariable } from "../config/environment";

/** Short enough for the failure to reach the app before its own 15-second timeout. */
const SMTP_TIMEOUT_MS = 6000;

/** Excludes the error's message, which can contain the recipient's address. */
const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

/** Requires TLS with a valid certificate, unless SMTP_URL has `?requireTLS=false`. */
export async function sendMail(recipient: string, content: MailContent): Promise<void> {
  const from = getEnvironmentVariable("MAIL_FROM");
  const url = getEnvironmentVariable("SMTP_URL");
  const transport = createTransport({
    url,
    requireTLS: !/[?&]requireTLS=false(&|$)/.test(url),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  try {
    await transport.sendMail({ ...content, from, to: { name: "", address: recipient } });
  } catch (error) {
    logError("SMTP delivery failed", smtpErrorSchema.safeParse(error).data);
    throw new ApiError("mailFailed", "the SMTP server did not accept the message");
  }
}
