import { z } from "zod";
import { auth } from "../src/database/firebaseAdmin";
import { setRole } from "../src/moderation/setRole";
import { runOperatorCommand } from "./runOperatorCommand";

void runOperatorCommand({
  usage: "npx tsx server/scripts/setModerator.ts <grant|revoke> <email>",
  argumentsSchema: z.tuple([z.enum(["grant", "revoke"]), z.email()]),

  async execute([action, email]) {
    const role = action === "grant" ? "moderator" : "student";
    const { uid } = await auth.getUserByEmail(email);
    await setRole(uid, role, Date.now());
    return `${email} has role ${role}`;
  },
});
