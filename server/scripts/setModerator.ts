import { z } from "zod";
import { auth } from "../src/database/firebaseAdmin";
import { setRole } from "../src/moderation/setRole";

const USAGE = "usage: npx tsx server/scripts/setModerator.ts <grant|revoke> <email>";
const argumentsSchema = z.tuple([z.enum(["grant", "revoke"]), z.email()]);

async function setModerator(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!parsedArguments) throw new Error(USAGE);

  const [command, email] = parsedArguments;
  const role = command === "grant" ? "moderator" : "student";
  const { uid } = await auth.getUserByEmail(email);
  await setRole(uid, role, Date.now());
  console.log(`${email} has role ${role}`);
}

setModerator().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
