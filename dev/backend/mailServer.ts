import { once } from "node:events";
import { appendFileSync, existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { z } from "zod";
import type { BackendProfile } from "./profiles";

const mailSchema = z.object({
  recipient: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
});
export type Mail = z.infer<typeof mailSchema>;

function getMailboxPath(profile: BackendProfile): string {
  return path.join(profile.runDirectory, "mail.jsonl");
}

/** Lists the mail that `recipient` has received during this run, oldest first. */
export function listMail(profile: BackendProfile, recipient: string): Mail[] {
  if (!existsSync(getMailboxPath(profile))) return [];
  return readFileSync(getMailboxPath(profile), "utf8")
    .trimEnd()
    .split("\n")
    .map((line) => mailSchema.parse(JSON.parse(line)))
    .filter((mail) => mail.recipient === recipient);
}

function getOutagePath(profile: BackendProfile, recipient: string): string {
  return path.join(profile.runDirectory, `mail-outage-${encodeURIComponent(recipient)}`);
}

/** Takes the server out of service for one recipient, so that concurrent tests are unaffected. */
export function setMailOutage(profile: BackendProfile, recipient: string, isDown: boolean): void {
  if (isDown) appendFileSync(getOutagePath(profile, recipient), "");
  else rmSync(getOutagePath(profile, recipient));
}

/** Starts a loopback SMTP server that stores every message and forwards none. */
export async function startMailServer(
  profile: BackendProfile,
  onMail?: (mail: Mail) => void,
): Promise<SMTPServer> {
  async function storeMail(stream: NodeJS.ReadableStream, recipients: string[]) {
    const { subject = "", text = "", html = "" } = await PostalMime.parse(await buffer(stream));
    for (const recipient of recipients) {
      const mail = { recipient, subject, text, html };
      appendFileSync(getMailboxPath(profile), `${JSON.stringify(mail)}\n`);
      onMail?.(mail);
    }
  }

  rmSync(getMailboxPath(profile), { force: true });
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, respond) {
      if (!existsSync(getOutagePath(profile, address))) return respond();
      respond(Object.assign(new Error("Service not available"), { responseCode: 421 }));
    },
    onData(stream, session, respond) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      storeMail(stream, recipients).then(() => respond(), respond);
    },
  });
  await once(server.listen(profile.ports.smtp, "127.0.0.1"), "listening");
  return server;
}
