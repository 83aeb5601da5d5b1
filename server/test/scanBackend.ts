import { z } from "zod";
import { PROJECT_ID } from "../../dev/backend/ports";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { auth } from "../src/database/firebaseAdmin";

const DATABASE_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const resultsSchema = z.array(
  z.object({ document: z.looseObject({ name: z.string() }).optional() }),
);

interface StoredItem {
  path: string;
  json: string;
}

/** A query that names no collection, which the SDK cannot express, also finds unknown ones. */
async function listDocuments(): Promise<StoredItem[]> {
  const url = `http://127.0.0.1:${TEST_PROFILE.ports.firestore}/v1/${DATABASE_PATH}:runQuery`;
  const response = await fetch(url, {
    method: "POST",
    // The emulator's fixed credential, which the Admin SDK also sends.
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return resultsSchema
    .parse(await response.json())
    .flatMap(({ document }) => document ?? [])
    .map((document) => ({
      path: document.name.slice(DATABASE_PATH.length + 1),
      json: JSON.stringify(document),
    }));
}

async function listAuthRecords(pageToken?: string): Promise<StoredItem[]> {
  const page = await auth.listUsers(1000, pageToken);
  const items = page.users.map((user) => ({
    path: `auth/${user.uid}`,
    json: JSON.stringify(user),
  }));
  return page.pageToken ? [...items, ...(await listAuthRecords(page.pageToken))] : items;
}

/** Lists the Firestore documents and Auth records whose path, keys or values contain any of `texts`. */
export async function scanBackend(texts: string[]): Promise<string[]> {
  return [...(await listDocuments()), ...(await listAuthRecords())]
    .filter(({ json }) => texts.some((text) => json.toLowerCase().includes(text.toLowerCase())))
    .map(({ path }) => path);
}
