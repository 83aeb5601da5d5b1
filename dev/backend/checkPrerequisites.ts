import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";

const REQUIRED_PROGRAMS = {
  firebase: "the Firebase CLI",
  java: "Java, which the Firestore emulator runs on",
};

export function checkPrograms(): void {
  for (const [program, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`"${program}" is not on PATH: install ${description} (see README.md).`);
    }
  }
}

export async function checkPortsAreFree(
  host: string,
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, "listening");
    } catch (cause) {
      throw new Error(`Port ${port} (${name}) is in use: stop the process using it.`, { cause });
    }
    await once(server.close(), "close");
  }
}
