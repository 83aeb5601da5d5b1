import { auth } from "../../server/src/database/firebaseAdmin";
import { PROJECT_ID, type Ports } from "./ports";

async function clearRevocationTime(userId: string, ports: Ports): Promise<void> {
  const response = await fetch(
    `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
    {
      method: "POST",
      headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
      body: JSON.stringify({ localId: userId, validSince: "0" }),
    },
  );
  if (!response.ok) throw new Error(`accounts:update returned ${response.status} for ${userId}`);
}

/**
 * Importing saved data revokes every session in the Auth emulator. A phone would stay signed in,
 * while the Admin SDK rejects its tokens and no media loads.
 */
export async function restoreSessions(ports: Ports): Promise<void> {
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    for (const { uid } of page.users) await clearRevocationTime(uid, ports);
    pageToken = page.pageToken;
  } while (pageToken);
}
