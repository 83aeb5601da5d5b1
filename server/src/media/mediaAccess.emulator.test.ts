import { randomUUID } from "node:crypto";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import {
  createMediaStore,
  downloadMedia,
  getDownloadStatus,
  uploadMedia,
} from "../../test/mediaClients";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { blobStore } from "./blobStore";
import { copyMediaAsEvidence } from "./copyMediaAsEvidence";
import { getBlobId } from "./mediaFiles";
import { removeMedia } from "./removeMedia";
import { removeViewOnceAccess, removeViewOnceRecipient } from "./viewOnceRecipients";

let owner: TestClient;
let member: TestClient;
let stranger: TestClient;
let moderator: TestClient;
let blockedUser: TestClient;

beforeAll(async () => {
  const blockedId = randomUUID();
  owner = await createSignedInClient({ hiddenUserIds: [blockedId] });
  [member, stranger, moderator, blockedUser] = await Promise.all([
    createSignedInClient(),
    createSignedInClient({ collegeId: randomUUID() }),
    createSignedInClient({ role: "moderator" }),
    createSignedInClient({ id: blockedId, hiddenUserIds: [owner.id] }),
  ]);
});

async function setMembers(clients: TestClient[], conversationId: string = randomUUID()) {
  const memberIds = clients.map(({ id }) => id);
  await createTestConversation({ id: conversationId, memberIds });
  return conversationId;
}

async function uploadToConversation(kind: "conversation" | "viewOnce", recipients: TestClient[]) {
  const conversationId = await setMembers([owner, ...recipients]);
  return { conversationId, mediaUrl: await uploadMedia(owner, { kind, conversationId }) };
}

async function listReaderNames(mediaUrl: string): Promise<string[]> {
  const readerNames = [];
  const clients = { owner, member, stranger, moderator, blockedUser };
  for (const [name, client] of Object.entries(clients)) {
    if ((await getDownloadStatus(client, mediaUrl)) === 200) readerNames.push(name);
  }
  return readerNames;
}

describe("a profile photo or post", () => {
  it.each([{ kind: "profile" }, { kind: "post", collegeId: null }] as const)(
    "with audience %j is hidden only from blocked users",
    async (audience) => {
      const readerNames = await listReaderNames(await uploadMedia(owner, audience));

      expect(readerNames).toEqual(["owner", "member", "stranger", "moderator"]);
    },
  );

  it("for a campus stays inside the college", async () => {
    const mediaUrl = await uploadMedia(owner, { kind: "post", collegeId: owner.user.collegeId });

    expect(await listReaderNames(mediaUrl)).toEqual(["owner", "member", "moderator"]);
  });

  it("cannot be uploaded for another college", async () => {
    const upload = uploadMedia(stranger, { kind: "post", collegeId: owner.user.collegeId });

    await expect(upload).rejects.toMatchObject({ reason: "forbidden" });
  });
});

describe("a conversation's file", () => {
  it("is readable only by members who are not blocked", async () => {
    const { mediaUrl } = await uploadToConversation("conversation", [member, blockedUser]);

    expect(await listReaderNames(mediaUrl)).toEqual(["owner", "member"]);
  });

  it("is not found for a member who has left", async () => {
    const { mediaUrl, conversationId } = await uploadToConversation("conversation", [member]);

    await setMembers([owner], conversationId);

    expect(await getDownloadStatus(member, mediaUrl)).toBe(404);
  });

  it("cannot be uploaded by a non-member", async () => {
    const conversationId = await setMembers([owner, member]);

    const upload = uploadMedia(stranger, { kind: "conversation", conversationId });

    await expect(upload).rejects.toMatchObject({ reason: "forbidden" });
  });
});

describe("a view-once photo", () => {
  const readBytes = (mediaUrl: string) => blobStore.read(getBlobId(getMediaId(mediaUrl)));

  it("is readable by neither its sender nor a later member", async () => {
    const { mediaUrl, conversationId } = await uploadToConversation("viewOnce", [member]);

    await setMembers([owner, member, stranger], conversationId);

    expect(await listReaderNames(mediaUrl)).toEqual(["member"]);
  });

  it.each([undefined, "bytes=0-"])("is not sent as plaintext for the range %s", async (range) => {
    const { mediaUrl } = await uploadToConversation("viewOnce", [member]);

    const { status, bytes } = await downloadMedia(member, mediaUrl, range);

    expect(status).toBe(200);
    expect(bytes.includes(await readBytes(mediaUrl))).toBe(false);
  });

  it("is not consumed by a download", async () => {
    const { mediaUrl } = await uploadToConversation("viewOnce", [member]);

    await downloadMedia(member, mediaUrl);

    expect(await getDownloadStatus(member, mediaUrl)).toBe(200);
  });

  it("stays readable only for the recipients who have not opened it", async () => {
    const { mediaUrl } = await uploadToConversation("viewOnce", [member, stranger]);

    await removeViewOnceRecipient({ mediaUrl, recipientId: stranger.id });

    expect(await listReaderNames(mediaUrl)).toEqual(["member"]);
  });

  it("loses its bytes with the last recipient, not waiting for a blocked member", async () => {
    const { mediaUrl } = await uploadToConversation("viewOnce", [member, blockedUser]);

    await removeViewOnceRecipient({ mediaUrl, recipientId: member.id });

    await expect(readBytes(mediaUrl)).rejects.toThrow("not found");
  });

  it("is deleted only in the conversation that its recipient leaves", async () => {
    const { mediaUrl, conversationId } = await uploadToConversation("viewOnce", [member]);
    const otherUpload = await uploadToConversation("viewOnce", [member]);

    await removeViewOnceAccess({ recipientId: member.id, conversationId });

    await expect(readBytes(mediaUrl)).rejects.toThrow("not found");
    expect(await getDownloadStatus(member, otherUpload.mediaUrl)).toBe(200);
  });
});

describe("a bug report's screenshot", () => {
  it("is readable by its owner and by moderators", async () => {
    const mediaUrl = await uploadMedia(owner, { kind: "bugReport" });

    expect(await listReaderNames(mediaUrl)).toEqual(["owner", "moderator"]);
  });
});

describe("evidence", () => {
  function copyMedia(mediaUrl: string, ownerId: string): Promise<string | null> {
    return copyMediaAsEvidence({ mediaUrl, ownerId, evidenceId: randomUUID(), now: Date.now() });
  }

  async function createEvidence(client: TestClient) {
    const mediaUrl = await uploadMedia(client, { kind: "profile" });
    return { mediaUrl, evidenceUrl: String(await copyMedia(mediaUrl, client.id)) };
  }

  it("is readable only by moderators, also after the original is removed", async () => {
    const { mediaUrl, evidenceUrl } = await createEvidence(owner);

    await removeMedia({ mediaUrl, ownerId: owner.id });

    expect(await listReaderNames(evidenceUrl)).toEqual(["moderator"]);
  });

  it("is not found for the moderator whom it is about", async () => {
    const { evidenceUrl } = await createEvidence(moderator);

    expect(await getDownloadStatus(moderator, evidenceUrl)).toBe(404);
  });

  it("cannot be removed by the reported user", async () => {
    const { evidenceUrl } = await createEvidence(owner);

    await createMediaStore(owner).remove(evidenceUrl);

    expect(await getDownloadStatus(moderator, evidenceUrl)).toBe(200);
  });

  it("survives the removal of a document in which the reported user put its URL", async () => {
    const { evidenceUrl } = await createEvidence(owner);

    await removeMedia({ mediaUrl: evidenceUrl, ownerId: owner.id });

    expect(await getDownloadStatus(moderator, evidenceUrl)).toBe(200);
  });

  it("is never made from a view-once photo", async () => {
    const { mediaUrl } = await uploadToConversation("viewOnce", [member]);

    expect(await copyMedia(mediaUrl, owner.id)).toBeNull();
  });

  it("is never made from a file that the reported user does not own", async () => {
    const { mediaUrl } = await uploadToConversation("conversation", [member]);

    expect(await copyMedia(mediaUrl, stranger.id)).toBeNull();
  });
});
