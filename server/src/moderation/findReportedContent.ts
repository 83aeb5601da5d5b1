import { canReadPost } from "@quadmate/common/campus/post";
import type { MessageKey } from "@quadmate/common/chats/message";
import {
  EMPTY_EVIDENCE,
  type Evidence,
  type ReportTarget,
} from "@quadmate/common/moderation/report";
import type { User } from "@quadmate/common/users/user";
import { findPost } from "../campus/postDocuments";
import { findConversation, findMessage } from "../chats/chatDocuments";
import { findUser } from "../users/userDocuments";
import { createUserTarget, type TargetFields } from "./moderationDocuments";

/** `evidence.mediaUrl` still refers to the author's own file. */
export interface ReportedContent extends TargetFields {
  evidence: Evidence;
}

async function findReportedProfile(userId: string): Promise<ReportedContent | null> {
  const user = await findUser(userId);
  if (!user || user.status === "deleted") return null;
  const text = [user.displayName, user.course].filter(Boolean).join("\n");
  return {
    ...createUserTarget(userId),
    evidence: { ...EMPTY_EVIDENCE, kind: "profile", text, mediaUrl: user.photoUrl },
  };
}

async function findReportedPost(
  postId: string,
  reporter: User,
  now: number,
): Promise<ReportedContent | null> {
  const post = await findPost(postId);
  if (!post || !canReadPost(post, { ...reporter, hiddenUserIds: [] }, now)) return null;
  const { kind, text, mediaUrl, mediaW: width, mediaH: height } = post;
  return {
    targetType: "post",
    targetId: postId,
    conversationId: null,
    targetUserId: post.authorId,
    evidence: { ...EMPTY_EVIDENCE, kind, text: text || null, mediaUrl, width, height },
  };
}

async function findReportedMessage(
  key: MessageKey,
  reporter: User,
): Promise<ReportedContent | null> {
  const conversation = await findConversation(key.conversationId);
  if (!conversation?.memberIds.includes(reporter.id)) return null;
  const message = await findMessage(key);
  if (!message?.senderId) return null;

  const { kind, body: text, w: width, h: height, durationMs, waveform, clipId } = message;
  const mediaUrl = kind === "viewonce" ? null : message.mediaUrl;
  return {
    targetType: "message",
    targetId: key.messageId,
    conversationId: key.conversationId,
    targetUserId: message.senderId,
    evidence: { kind, text, mediaUrl, width, height, durationMs, waveform, clipId },
  };
}

/**
 * Resolves to null if `target` is gone or outside the reporter's chats and feeds. Blocks are
 * ignored, so that nobody escapes a report by blocking the reporter first.
 */
export function findReportedContent(
  target: ReportTarget,
  reporter: User,
  now: number,
): Promise<ReportedContent | null> {
  switch (target.type) {
    case "user":
      return findReportedProfile(target.userId);
    case "post":
      return findReportedPost(target.postId, reporter, now);
    case "message":
      return findReportedMessage(target, reporter);
  }
}
