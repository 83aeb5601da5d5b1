import type { Conversation } from "@quadmate/common/chats/conversation";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import { PersonRow } from "../../components/people/PersonRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOpenDirectChat } from "../../hooks/useOpenDirectChat";
import { useProfile } from "../../hooks/useProfiles";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";

export function MemberRow({
  conversation,
  memberId,
}: {
  conversation: Conversation;
  memberId: string;
}) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { userId, backend } = useSession();
  const { showMenu, confirmAction } = useDialogs();
  const openDirectChat = useOpenDirectChat();
  const profile = useProfile(memberId);
  const isCurrentUser = memberId === userId;

  const [removeMember] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("group.removeTitle", { name: profile.displayName }),
      message: t("group.removeMessage"),
      confirmLabel: t("group.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.callApi("removeGroupChatMember", {
      conversationId: conversation.id,
      userId: memberId,
    });
  });

  function showMemberMenu() {
    showMenu({
      title: profile.displayName,
      items: [
        {
          label: t("conversation.info.dm"),
          icon: "account-outline",
          onPress: () => navigation.navigate("Profile", { userId: memberId }),
        },
        {
          label: t("group.sendMessage"),
          icon: "chat-outline",
          onPress: () => openDirectChat(memberId),
        },
        conversation.ownerId === userId && {
          label: t("group.remove"),
          icon: "account-remove-outline",
          isDestructive: true,
          onPress: removeMember,
        },
      ],
    });
  }

  return (
    <PersonRow
      person={profile}
      subtitle={isCurrentUser ? t("you") : profile.course}
      trailing={
        conversation.ownerId === memberId ? (
          <Badge tone="accent" label={t("group.owner")} />
        ) : undefined
      }
      onPress={isCurrentUser ? undefined : showMemberMenu}
    />
  );
}
