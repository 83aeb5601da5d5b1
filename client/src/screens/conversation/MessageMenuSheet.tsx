import type { ReactionEmoji } from "@quadmate/common/chats/message";
import { useTranslation } from "react-i18next";
import { copyText } from "../../components/feedback/copyText";
import { type MenuItem, MenuSheet } from "../../components/sheets/MenuSheet";
import { useProfile } from "../../hooks/useProfiles";
import { useSafetyActions } from "../../hooks/useSafetyActions";
import { playSelectionHaptic } from "../../platform/haptics";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { isDelivered, type MessageRowData } from "../../services/chats/buildMessageRows";
import { updateDraft } from "../../services/chats/drafts";
import { cancelMessage, sendDeletion, sendReaction } from "../../services/chats/sendMessages";
import { splitLinks } from "../../services/chats/splitLinks";
import { describeMessage } from "../chats/describeMessage";
import { openLink } from "./openLink";
import { ReactionPicker } from "./ReactionPicker";

interface MessageMenuSheetProps {
  conversationId: string;
  row: MessageRowData;
  /** Whether the user can reply and react. */
  canRespond: boolean;
  onShowDetails: () => void;
  onClose: () => void;
}

export function MessageMenuSheet({
  conversationId,
  row,
  canRespond,
  onShowDetails,
  onClose,
}: MessageMenuSheetProps) {
  const { id: messageId, senderId, body, reactions } = row.message;
  const { t } = useTranslation(["chats", "common"]);
  const session = useSession();
  const { confirmAction } = useDialogs();
  const { createSafetyMenuItems } = useSafetyActions();
  const { displayName } = useProfile(senderId);
  const key = { conversationId, messageId };
  const firstUrl = splitLinks(body ?? "").find(({ url }) => url !== null)?.url ?? null;

  function changeReaction(emoji: ReactionEmoji | null) {
    playSelectionHaptic();
    sendReaction(session, key, emoji);
    onClose();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("messageMenu.deleteTitle"),
      message: t("messageMenu.deleteMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) sendDeletion(session, key);
  }

  function listDestructiveItems(): MenuItem[] {
    if (senderId === null) return [];
    if (senderId !== session.userId) {
      return createSafetyMenuItems({ type: "message", ...key }, { id: senderId, displayName });
    }
    const action = isDelivered(row)
      ? { label: t("messageMenu.delete"), onPress: confirmDeletion }
      : {
          label: t("messageMenu.cancelSending"),
          onPress: () => cancelMessage(session, key),
        };
    return [{ ...action, icon: "trash-can-outline", isDestructive: true }];
  }

  const items: (MenuItem | false)[] = [
    canRespond && {
      label: t("messageMenu.reply"),
      icon: "reply-outline",
      onPress: () => updateDraft(session, conversationId, { replyToId: messageId }),
    },
    body !== null && {
      label: t("messageMenu.copy"),
      icon: "content-copy",
      onPress: () => copyText(body),
    },
    firstUrl !== null && {
      label: t("messageMenu.openLink"),
      icon: "open-in-new",
      onPress: () => openLink(firstUrl),
    },
    isDelivered(row) &&
      senderId === session.userId && {
        label: t("messageMenu.details"),
        icon: "check-all",
        onPress: onShowDetails,
      },
    ...listDestructiveItems(),
  ];

  return (
    <MenuSheet title={describeMessage(row.message)} items={items} onClose={onClose}>
      {canRespond && (
        <ReactionPicker
          selectedEmoji={reactions.find(({ userId }) => userId === session.userId)?.emoji}
          onChange={changeReaction}
        />
      )}
    </MenuSheet>
  );
}
