import { createDecipheriv } from "node:crypto";
import { messageContentSchema } from "@quadmate/common/chats/message";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { writeMessage } from "../../../client/src/services/chats/writeMessage";
import { createTestMessage, createTestPhoto } from "../../../dev/fixtures/chatFixtures";
import { renderScene } from "../../../dev/seed/illustrations/renderIllustrations";
import { createGroupClients } from "../../test/chatClients";
import { downloadMedia } from "../../test/mediaClients";
import { findMediaFile } from "../media/mediaFiles";
import { findMessage } from "./chatDocuments";

const IV_BYTES = 12;
const TAG_BYTES = 16;

async function setUpViewOncePhoto() {
  const group = await createGroupClients();
  const photo = await createTestPhoto(group.conversationId, group.owner.id, "viewonce", "sunset");
  const message = await createTestMessage(group.conversationId, photo);
  const key = { conversationId: group.conversationId, messageId: message.id };
  const { mediaUrl } = photo;
  return { ...group, message, mediaUrl, key, findFile: () => findMediaFile(getMediaId(mediaUrl)) };
}

function decryptBytes(bytes: Buffer, decryptionKey: string): Buffer {
  const key = Buffer.from(decryptionKey, "hex");
  const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}

it("returns the key that decrypts the caller's download", async () => {
  const { member, mediaUrl, key } = await setUpViewOncePhoto();
  const { bytes } = await downloadMedia(member, mediaUrl);

  const { decryptionKey } = await member.callApi("openViewOncePhoto", key);

  expect(decryptBytes(bytes, decryptionKey).equals(renderScene("sunset").bytes)).toBe(true);
});

it("returns a key that does not decrypt another recipient's download", async () => {
  const { member, otherMember, mediaUrl, key } = await setUpViewOncePhoto();
  const { bytes } = await downloadMedia(otherMember, mediaUrl);

  const { decryptionKey } = await member.callApi("openViewOncePhoto", key);

  expect(() => decryptBytes(bytes, decryptionKey)).toThrow("unable to authenticate data");
});

it("returns the same key to a retry after the file is deleted", async () => {
  const { member, otherMember, key } = await setUpViewOncePhoto();
  await otherMember.callApi("openViewOncePhoto", key);
  const firstResponse = await member.callApi("openViewOncePhoto", key);

  expect(await member.callApi("openViewOncePhoto", key)).toEqual(firstResponse);
});

it("ends access only for the recipient who opened the photo", async () => {
  const { member, otherMember, key, findFile } = await setUpViewOncePhoto();

  await member.callApi("openViewOncePhoto", key);

  expect((await findFile())?.recipientIds).toEqual([otherMember.id]);
});

it("records a repeated opening once", async () => {
  const { member, key } = await setUpViewOncePhoto();

  await member.callApi("openViewOncePhoto", key);
  await member.callApi("openViewOncePhoto", key);

  expect((await findMessage(key))?.openedBy).toEqual([member.id]);
});

it("deletes the file once every recipient has opened it or left", async () => {
  const { member, otherMember, conversationId, key, findFile } = await setUpViewOncePhoto();

  await member.callApi("openViewOncePhoto", key);
  await otherMember.callApi("leaveGroupChat", { conversationId });

  expect(await findFile()).toBeNull();
});

it("is not undone by a resend", async () => {
  const { owner, member, message, key } = await setUpViewOncePhoto();
  await member.callApi("openViewOncePhoto", key);

  await writeMessage(owner.firestore, key, owner.id, messageContentSchema.parse(message));

  expect((await findMessage(key))?.openedBy).toEqual([member.id]);
});

it("refuses the sender", async () => {
  const { owner, key } = await setUpViewOncePhoto();

  await expect(owner.callApi("openViewOncePhoto", key)).rejects.toMatchObject({
    reason: "messageUnavailable",
  });
});
