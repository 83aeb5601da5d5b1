import { randomUUID } from "node:crypto";
import { UNATTACHED_LIFETIME_MS, VIEW_ONCE_LIFETIME_MS } from "@quadmate/common/media/mediaLimits";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { getMediaId, toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import { createJpegBytes, getDownloadStatus, uploadMedia } from "../../test/mediaClients";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { firestore } from "../database/firebaseAdmin";
import { attachMedia } from "./attachMedia";
import { blobStore } from "./blobStore";
import { getBlobId, listOwnerMedia } from "./mediaFiles";
import { purgeExpiredMedia, removeMedia, removeOwnerMedia } from "./removeMedia";
import { storeUpload } from "./storeUpload";

const GLOBAL_POST = { kind: "post", collegeId: null } as const;

let owner: TestClient;

beforeEach(async () => {
  owner = await createSignedInClient();
});

/** Resolves to the arguments of `attachMedia` for a file uploaded `ageMs` ago. */
async function storeFile(ageMs = 0, audience: UploadAudience = GLOBAL_POST) {
  const upload = { mediaId: randomUUID(), audience, bytes: createJpegBytes() };
  await storeUpload(upload, { user: owner.user, now: Date.now() - ageMs });
  return { mediaUrl: toMediaUrl(upload.mediaId), ownerId: owner.id, audience };
}

function readBytes({ mediaUrl }: { mediaUrl: string }): Promise<Buffer> {
  return blobStore.read(getBlobId(getMediaId(mediaUrl)));
}

describe("attachMedia", () => {
  it("refuses another owner's file", async () => {
    expect(await attachMedia({ ...(await storeFile()), ownerId: randomUUID() })).toBe(false);
  });

  it("refuses a file uploaded for another audience", async () => {
    expect(await attachMedia({ ...(await storeFile()), audience: { kind: "profile" } })).toBe(
      false,
    );
  });

  it("makes a story not found from expiresAt on, before any purge", async () => {
    const file = await storeFile();

    await attachMedia({ ...file, expiresAt: Date.now() });

    expect(await getDownloadStatus(owner, file.mediaUrl)).toBe(404);
  });

  it("does not extend a story when the file is attached again", async () => {
    const file = await storeFile();
    await attachMedia({ ...file, expiresAt: Date.now() });

    await attachMedia(file);

    expect(await getDownloadStatus(owner, file.mediaUrl)).toBe(404);
  });
});

describe("purgeExpiredMedia", () => {
  it("deletes an upload that was never attached", async () => {
    const file = await storeFile(UNATTACHED_LIFETIME_MS);

    await purgeExpiredMedia(Date.now());

    await expect(readBytes(file)).rejects.toThrow("not found");
  });

  it("lets the outbox upload a purged file again", async () => {
    const { mediaUrl } = await storeFile(UNATTACHED_LIFETIME_MS);
    await purgeExpiredMedia(Date.now());

    await uploadMedia(owner, GLOBAL_POST, { mediaId: getMediaId(mediaUrl) });

    expect(await getDownloadStatus(owner, mediaUrl)).toBe(200);
  });

  it("keeps an attached file", async () => {
    const file = await storeFile(UNATTACHED_LIFETIME_MS);
    await attachMedia(file);

    await purgeExpiredMedia(Date.now());

    expect(await getDownloadStatus(owner, file.mediaUrl)).toBe(200);
  });

  it("deletes an unopened view-once photo after 14 days", async () => {
    const conversation = await createTestConversation({ memberIds: [owner.id] });
    const audience = { kind: "viewOnce", conversationId: conversation.id } as const;
    const file = await storeFile(VIEW_ONCE_LIFETIME_MS, audience);
    await attachMedia(file);

    await purgeExpiredMedia(Date.now());

    await expect(readBytes(file)).rejects.toThrow("not found");
  });
});

describe("an owner's files", () => {
  it("survive the removal of another user's document that refers to them", async () => {
    const { mediaUrl } = await storeFile();

    await removeMedia({ mediaUrl, ownerId: randomUUID() });

    expect(await getDownloadStatus(owner, mediaUrl)).toBe(200);
  });

  it("are listed without the expired ones", async () => {
    const { mediaUrl } = await storeFile();
    await storeFile(UNATTACHED_LIFETIME_MS);

    const files = await listOwnerMedia(owner.id, Date.now());

    expect(files.map(({ id }) => toMediaUrl(id))).toEqual([mediaUrl]);
  });

  it("leave neither bytes nor the owner's id after removeOwnerMedia", async () => {
    const file = await storeFile();

    await removeOwnerMedia(owner.id);

    await expect(readBytes(file)).rejects.toThrow("not found");
    expect((await firestore.doc(file.mediaUrl).get()).data()).toEqual({ removed: true });
  });
});
