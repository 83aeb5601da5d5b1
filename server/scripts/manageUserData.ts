import { writeFile } from "node:fs/promises";
import { z } from "zod";
import { auth } from "../src/database/firebaseAdmin";
import { exportForOperator } from "../src/dataRights/exportForOperator";
import { startDeletion } from "../src/dataRights/startDeletion";

const USAGE = `usage: npx tsx server/scripts/manageUserData.ts export <email> <functionsUrl> <outputFile>
       npx tsx server/scripts/manageUserData.ts delete <email>`;
const argumentsSchema = z.union([
  z.tuple([z.literal("export"), z.email(), z.url(), z.string()]),
  z.tuple([z.literal("delete"), z.email()]),
]);

async function manageUserData(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!parsedArguments) throw new Error(USAGE);

  const [command, email, functionsUrl, outputFile] = parsedArguments;
  const { uid } = await auth.getUserByEmail(email);
  if (command === "export") {
    await writeFile(outputFile, await exportForOperator(uid, functionsUrl, Date.now()));
    console.log(`the data of ${email} is in ${outputFile}`);
  } else {
    await startDeletion(uid, Date.now());
    console.log(`the account of ${email} is closed, and the removal of its data is queued`);
  }
}

manageUserData().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
