import type { ConversationState } from "@quadmate/common/chats/conversationState";
import type { RecordStore } from "../records/RecordStore";

export function getConversationState(records: RecordStore, id: string): ConversationState {
  return records.getRecord("conversationStates", id) ?? { id, lastReadAt: 0, muted: false };
}

export function markConversationRead(records: RecordStore, id: string, lastReadAt: number): void {
  const state = getConversationState(records, id);
  if (lastReadAt > state.lastReadAt)
    records.saveRecord("conversationStates", { ...state, lastReadAt });
}

export function setConversationMuted(records: RecordStore, id: string, muted: boolean): void {
  records.saveRecord("conversationStates", { ...getConversationState(records, id), muted });
}
