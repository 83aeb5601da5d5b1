import { randomUUID } from "node:crypto";
import { z } from "zod";
import type { Archive } from "../../../dev/fixtures/readArchive";
import { deleteAccount, exportData, fetchArchive, fetchStatus } from "../../test/dataRightsClients";
import {
  exerciseEveryFeature,
  FOREIGN_TEXT,
  OWN_MESSAGE_TEXT,
  type Participants,
} from "../../test/exerciseEveryFeature";
import { scanBackend } from "../../test/scanBackend";
import { createSignedInClient } from "../../test/testClients";
import { conversations } from "../chats/chatDocuments";
import { listMediaFiles, mediaCollection } from "../media/mediaFiles";
import { reportsCollection } from "../moderation/moderationDocuments";
import { listUserGroups } from "../splits/splitDocuments";
import { completeDeletions, FINAL_PASS_DELAY_MS } from "./deletionJobs";
import { getArchiveBlobId } from "./exportJobs";

const SET_UP_TIMEOUT_MS = 180_000;
/** Unique, so that no other test's data contains it. */
const FAMILY_NAME = `Zq${randomUUID().slice(0, 6)}`;

let participants: Participants;
let exportJobId: string;
let archive: Archive;

function scanForUser(): Promise<string[]> {
  const { id, email } = participants.client;
  return scanBackend([id, email, FAMILY_NAME]);
}

beforeAll(async () => {
  participants = {
    client: await createSignedInClient({ displayName: `Asha ${FAMILY_NAME}`, role: "moderator" }),
    friend: await createSignedInClient({ displayName: "Mira Kapoor", role: "moderator" }),
    blockedUser: await createSignedInClient({ displayName: "Dev Verma" }),
    blocker: await createSignedInClient({ displayName: "Jon Okafor" }),
  };
  await exerciseEveryFeature(participants);
  const { job, url } = await exportData(participants.client);
  exportJobId = job.id;
  archive = await fetchArchive(url);
}, SET_UP_TIMEOUT_MS);

describe("the export of a user who has used every feature", () => {
  function listJsonFileNames(): string[] {
    return archive.fileNames.filter((fileName) => fileName.endsWith(".json"));
  }

  it("has records in every file", () => {
    const emptyFileNames = listJsonFileNames().filter(
      (fileName) => archive.readRecords(fileName).length === 0,
    );

    expect(emptyFileNames).toEqual([]);
  });

  it("describes every file in its README", () => {
    const readme = archive.readText("README.txt");

    expect(listJsonFileNames().filter((fileName) => !readme.includes(fileName))).toEqual([]);
  });

  it("holds the account with its e-mail address", () => {
    const { email, user } = participants.client;

    expect(archive.readRecords("account.json")).toMatchObject([
      { email, displayName: user.displayName, birthDate: user.birthDate },
    ]);
  });

  it("holds the user's messages", () => {
    expect(archive.readText("messages.json")).toContain(OWN_MESSAGE_TEXT);
  });

  it("holds nothing that other people wrote", () => {
    expect(archive.fullText).not.toContain(FOREIGN_TEXT);
  });

  it.each(["friend", "blockedUser", "blocker"] as const)("does not hold the id of %s", (role) => {
    expect(archive.fullText).not.toContain(participants[role].id);
  });

  it("links to no view-once photo and no evidence", () => {
    const usages = new Set(archive.readRecords("media.json").map(({ usage }) => usage));

    expect(usages).toEqual(new Set(["profile", "post", "conversation", "bugReport"]));
  });

  it("has media links that open without signing in", async () => {
    const urls = archive.readRecords("media.json").map(({ mediaUrl }) => z.url().parse(mediaUrl));

    expect(new Set(await Promise.all(urls.map(fetchStatus)))).toEqual(new Set([200]));
  });
});

describe("the deletion of a user who has used every feature", () => {
  let pathsBefore: string[];
  let balancesBefore: Record<string, number>[];
  let blobPaths: string[];

  async function listFriendBalances() {
    return (await listUserGroups(participants.friend.id)).map(({ balances }) => balances);
  }

  beforeAll(async () => {
    const { client } = participants;
    const files = await listMediaFiles(mediaCollection.where("ownerId", "==", client.id));
    const blobIds = [getArchiveBlobId(exportJobId), ...files.map(({ blobId }) => blobId)];
    blobPaths = blobIds.map((blobId) => `blobs/${blobId}/`);
    pathsBefore = await scanForUser();
    balancesBefore = await listFriendBalances();

    await deleteAccount(client);
    await completeDeletions(Date.now() + FINAL_PASS_DELAY_MS);
  }, SET_UP_TIMEOUT_MS);

  it("starts from data that the scan finds, in nested document ids and Auth too", () => {
    const { client, blocker } = participants;

    expect(pathsBefore).toEqual(
      expect.arrayContaining([`auth/${client.id}`, `users/${blocker.id}/blocks/${client.id}`]),
    );
  });

  it("leaves no uid, e-mail address or name in any Firestore document or in Auth", async () => {
    expect(await scanForUser()).toEqual([]);
  });

  it("leaves no bytes of uploads, evidence or exports", async () => {
    expect(await scanBackend(blobPaths)).toEqual([]);
  });

  it("keeps a sent message in the other person's chat, without a sender", async () => {
    const { docs } = await conversations
      .where("memberIds", "array-contains", participants.friend.id)
      .where("lastMessage.body", "==", OWN_MESSAGE_TEXT)
      .get();

    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { lastMessage: { senderId: null } },
    ]);
  });

  it("changes no balance of a split group", async () => {
    expect(await listFriendBalances()).toEqual(balancesBefore);
  });

  it("keeps the reports about the user, without their content", async () => {
    const { docs } = await reportsCollection
      .where("reporterId", "==", participants.friend.id)
      .get();
    const expectedReport = { state: "dismissed", evidence: null, note: null };

    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([expectedReport, expectedReport]);
  });
});
