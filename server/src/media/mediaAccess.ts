import { ApiError } from "@quadmate/common/api/ApiError";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { isSuspended, type User } from "@quadmate/common/users/user";
import { z } from "zod";
import type { UserContext } from "../api/handlerTypes";
import { conversations } from "../chats/chatDocuments";
import { isExpired, type MediaFile } from "./mediaFiles";

const memberIdsSchema = z.array(z.string()).default([]);

async function listMemberIds(conversationId: string): Promise<string[]> {
  const snapshot = await conversations.doc(conversationId).get();
  return memberIdsSchema.parse(snapshot.get("memberIds"));
}

async function isInAudience(user: User, audience: UploadAudience): Promise<boolean> {
  switch (audience.kind) {
    case "profile":
    case "bugReport":
      return true;
    case "post":
      return audience.collegeId === null || audience.collegeId === user.collegeId;
    case "conversation":
    case "viewOnce":
      return (await listMemberIds(audience.conversationId)).includes(user.id);
  }
}

export async function assertCanUpload(user: User, audience: UploadAudience): Promise<void> {
  if (!(await isInAudience(user, audience))) {
    throw new ApiError("forbidden", `the caller is outside the ${audience.kind} audience`);
  }
}

/** The members who can open a view-once photo that `sender` sends now. */
export async function listRecipientIds(sender: User, conversationId: string): Promise<string[]> {
  const memberIds = await listMemberIds(conversationId);
  return memberIds.filter((id) => id !== sender.id && !sender.hiddenUserIds.includes(id));
}

export async function canDownload(file: MediaFile, { user, now }: UserContext): Promise<boolean> {
  const { audience, ownerId } = file;
  const isOwner = ownerId === user.id;
  const isModerator = user.role === "moderator" && !isSuspended(user, now);

  if (isExpired(file, now)) return false;
  // Blocking a moderator hides nothing that was reported.
  if (audience.kind === "evidence") return isModerator && !isOwner;
  if (audience.kind === "bugReport") return isModerator || isOwner;
  if (user.hiddenUserIds.includes(ownerId)) return false;
  if (audience.kind === "viewOnce" && !file.recipientIds.includes(user.id)) return false;
  return isOwner || isInAudience(user, audience);
}
