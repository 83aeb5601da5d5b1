import { z } from "zod";
import { readArchive, type Archive } from "../../dev/fixtures/readArchive";
import { getExportJobs, parseExportJob } from "../src/dataRights/exportJobs";
import { findUser } from "../src/users/userDocuments";
import type { TestClient } from "./testClients";
import { waitUntil } from "./waitUntil";

/** Resolves to the ready job and the link to its archive. */
export async function exportData({ id, callApi, functionsUrl }: TestClient) {
  await callApi("requestExport", { functionsUrl });
  return waitUntil(async () => {
    const { docs } = await getExportJobs(id).orderBy("createdAt", "desc").limit(1).get();
    const [job] = docs.map(parseExportJob);
    if (job?.state !== "ready") throw new Error(`state is ${job?.state}, expected ready`);
    return { job, url: `${functionsUrl}/${job.fileUrl}` };
  });
}

export async function fetchBytes(url: string): Promise<Buffer> {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

export async function fetchArchive(url: string): Promise<Archive> {
  return readArchive(await fetchBytes(url));
}

/** The link to the first upload. */
export function getMediaLink(archive: Archive): string {
  return z.url().parse(archive.readRecords("media.json")[0]?.mediaUrl);
}

export async function fetchStatus(url: string): Promise<number> {
  return (await fetch(url)).status;
}

/** Resolves when the trigger has made its pass, which removes the user document last. */
export async function deleteAccount(client: TestClient): Promise<void> {
  await client.callApi("deleteAccount", { confirmation: "DELETE" });
  await waitUntil(async () => expect(await findUser(client.id)).toBeNull());
}
