import type { UploadAudience } from "../media/mediaAudience";
import type { Message } from "./message";

export function getMessageAudience(conversationId: string, kind: Message["kind"]): UploadAudience {
  return { kind: kind === "viewonce" ? "viewOnce" : "conversation", conversationId };
}
