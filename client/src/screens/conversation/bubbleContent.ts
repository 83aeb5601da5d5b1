import type { MessageRowData } from "../../services/chats/buildMessageRows";

export interface BubbleContentProps extends Pick<MessageRowData, "message" | "status"> {
  conversationId: string;
  isDirectChat: boolean;
  onLongPress: () => void;
}
