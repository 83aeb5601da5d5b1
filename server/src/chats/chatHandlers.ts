import type { chatOperations } from "@quadmate/common/chats/chatOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import {
  addGroupChatMembers,
  createGroupChat,
  leaveGroupChat,
  removeGroupChatMember,
  renameGroupChat,
} from "./groupChats";
import { openDirectChat } from "./openDirectChat";
import { openViewOncePhoto } from "./openViewOncePhoto";
import { deleteOwnMessage } from "./removeMessage";
import { setReaction } from "./setReaction";

export const chatHandlers: HandlerTable<typeof chatOperations> = {
  openDirectChat: requireUser("active", openDirectChat),
  createGroupChat: requireUser("active", createGroupChat),
  renameGroupChat: requireUser("active", renameGroupChat),
  addGroupChatMembers: requireUser("active", addGroupChatMembers),
  removeGroupChatMember: requireUser("member", removeGroupChatMember),
  leaveGroupChat: requireUser("member", leaveGroupChat),
  setReaction: requireUser("active", setReaction),
  deleteMessage: requireUser("member", deleteOwnMessage),
  openViewOncePhoto: requireUser("member", openViewOncePhoto),
};
