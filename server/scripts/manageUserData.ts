import { writeFile } from "node:fs/promises";
import { z } from "zod";
import { auth } from "../src/database/firebaseAdmin";
import { exportForOperator } from "../src/dataRights/exportForOperator";
import { startDeletion } from "../src/dataRights/startDeletion";
import { runOperatorCommand } from "./runOperatorCommand";

const functionsUrlSchema = z.url().transform((url) => url.replace(/\/$/, ""));

void runOperatorCommand({
  usage: `npx tsx server/scripts/manageUserData.ts export <email> <functionsUrl> <outputFile>
       npx tsx server/scripts/manageUserData.ts delete <email>`,
  argumentsSchema: z.union([
    z.tuple([z.literal("export"), z.email(), functionsUrlSchema, z.string()]),
    z.tuple([z.literal("delete"), z.email()]),
  ]),

  async execute([action, email, functionsUrl, outputFile]) {
    const { uid } = await auth.getUserByEmail(email);
    if (action === "delete") {
      await startDeletion(uid, Date.now());
      return `the account of ${email} is closed, and the removal of its data is queued`;
    }
    const archive = await exportForOperator(uid, functionsUrl, Date.now());
    await writeFile(outputFile, archive, { mode: 0o600 });
    return `the data of ${email} is in ${outputFile}`;
  },
});
