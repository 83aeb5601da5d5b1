import { once } from "node:events";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { z } from "zod";
import { sendMail } from "./sendMail";
import { renderCodeMail } from "./templates/renderCodeMail";

jest.mock("firebase-functions/logger", () => ({ error: jest.fn() }));

const RECIPIENT = "asha@quadmate.test";
const CONTENT = renderCodeMail("481907", "signIn");

let server: SMTPServer;

/** Points SMTP_URL at a new loopback server. Returns the list in which it records recipients. */
async function startServer(urlQuery: string, options: SMTPServerOptions): Promise<string[]> {
  const recipients: string[] = [];
  server = new SMTPServer({
    ...options,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, respond) {
      recipients.push(...session.envelope.rcptTo.map(({ address }) => address));
      stream.resume().on("end", () => respond());
    },
  });
  // A client that rejects the certificate makes the server emit an error.
  server.on("error", () => undefined);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.number() }).parse(server.server.address());
  process.env.SMTP_URL = `smtp://127.0.0.1:${port}${urlQuery}`;
  process.env.MAIL_FROM = "no-reply@quadmate.test";
  return recipients;
}

function stopServer(): Promise<void> {
  return new Promise((resolve) => server.close(resolve));
}

afterEach(stopServer);

it("delivers without TLS when SMTP_URL allows it", async () => {
  const recipients = await startServer("?requireTLS=false", { disabledCommands: ["STARTTLS"] });

  await sendMail(RECIPIENT, CONTENT);

  expect(recipients).toEqual([RECIPIENT]);
});

it("refuses a server without TLS by default", async () => {
  await startServer("", { disabledCommands: ["STARTTLS"] });

  await expect(sendMail(RECIPIENT, CONTENT)).rejects.toMatchObject({ reason: "mailFailed" });
});

it("refuses a self-signed certificate", async () => {
  // smtp-server warns about its built-in certificate.
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  await startServer("", {});

  await expect(sendMail(RECIPIENT, CONTENT)).rejects.toMatchObject({ reason: "mailFailed" });
});

it("reports mailFailed when the server is down", async () => {
  await startServer("?requireTLS=false", { disabledCommands: ["STARTTLS"] });
  await stopServer();

  await expect(sendMail(RECIPIENT, CONTENT)).rejects.toMatchObject({ reason: "mailFailed" });
});
