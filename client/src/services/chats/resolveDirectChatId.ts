import { getPeerId } from "@quadmate/common/chats/conversation";
import type { Session } from "../session/Session";
import { getChatStore } from "./chatStore";

/** A listed DM resolves without the network. Otherwise the server finds or creates it. */
export async function resolveDirectChatId(session: Session, userId: string): Promise<string> {
  const { conversations } = getChatStore(session).getState();
  const listedChat = conversations?.find((chat) => getPeerId(chat, session.userId) === userId);
  if (listedChat) return listedChat.id;
  return (await session.backend.callApi("openDirectChat", { userId })).conversationId;
}
