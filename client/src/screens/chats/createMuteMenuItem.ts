import type { MenuItem } from "../../components/sheets/MenuSheet";
import {
  getConversationState,
  setConversationMuted,
} from "../../services/chats/conversationStates";
import type { RecordStore } from "../../services/records/RecordStore";
import { i18n } from "../../translations/i18n";

export function createMuteMenuItem(records: RecordStore, conversationId: string): MenuItem {
  const { muted } = getConversationState(records, conversationId);
  return {
    label: i18n.t(muted ? "chats:conversation.unmute" : "chats:conversation.mute"),
    icon: muted ? "bell-outline" : "bell-off-outline",
    onPress: () => setConversationMuted(records, conversationId, !muted),
  };
}
