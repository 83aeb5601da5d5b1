import { messageContentSchema } from "@quadmate/common/chats/message";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { writeMessage } from "../../../client/src/services/chats/writeMessage";
import { createTestMessage, createTestPhoto } from "../../../dev/fixtures/chatFixtures";
import { createGroupClients } from "../../test/chatClients";
import { findMediaFile } from "../media/mediaFiles";
import { findMessage } from "./chatDocuments";

async function setUpViewOncePhoto() {
  const group = await createGroupClients();
  const photo = await createTestPhoto(group.conversationId, group.owner.id, "viewonce");
  const message = await createTestMessage(group.conversationId, photo);
  const key = { conversationId: group.conversationId, messageId: message.id };
  return { ...group, message, key, findFile: () => findMediaFile(getMediaId(photo.mediaUrl)) };
}

it("ends access only for the recipient who opened the photo", async () => {
  const { member, otherMember, key, findFile } = await setUpViewOncePhoto();

  await member.callApi("recordViewOnceOpening", key);

  expect((await findFile())?.recipientIds).toEqual([otherMember.id]);
});

it("records a repeated opening once", async () => {
  const { member, key } = await setUpViewOncePhoto();

  await member.callApi("recordViewOnceOpening", key);
  await member.callApi("recordViewOnceOpening", key);

  expect((await findMessage(key))?.openedBy).toEqual([member.id]);
});

it("deletes the file once every recipient has opened it or left", async () => {
  const { member, otherMember, conversationId, key, findFile } = await setUpViewOncePhoto();

  await member.callApi("recordViewOnceOpening", key);
  await otherMember.callApi("leaveGroupChat", { conversationId });

  expect(await findFile()).toBeNull();
});

it("is not undone by a resend", async () => {
  const { owner, member, message, key } = await setUpViewOncePhoto();
  await member.callApi("recordViewOnceOpening", key);

  await writeMessage(owner.firestore, key, owner.id, messageContentSchema.parse(message));

  expect((await findMessage(key))?.openedBy).toEqual([member.id]);
});

it("refuses the sender", async () => {
  const { owner, key } = await setUpViewOncePhoto();

  await expect(owner.callApi("recordViewOnceOpening", key)).rejects.toMatchObject({
    reason: "messageUnavailable",
  });
});
