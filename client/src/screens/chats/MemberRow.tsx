import type { Conversation } from "@quadmate/common/chats/conversation";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import { PersonRow } from "../../components/people/PersonRow";
import { useOpenDirectChat } from "../../hooks/useOpenDirectChat";
import { useProfile } from "../../hooks/useProfiles";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { useRemoveMembers } from "./useRemoveMembers";

export function MemberRow({
  conversation,
  memberId,
}: {
  conversation: Conversation;
  memberId: string;
}) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { userId } = useSession();
  const { showMenu } = useDialogs();
  const openDirectChat = useOpenDirectChat();
  const removeMembers = useRemoveMembers(conversation.id);
  const profile = useProfile(memberId);
  const isCurrentUser = memberId === userId;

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
          onPress: () =>
            removeMembers([memberId], t("group.removeTitle", { name: profile.displayName })),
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
