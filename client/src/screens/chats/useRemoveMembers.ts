import { useTranslation } from "react-i18next";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";

/** Returns a function that asks for confirmation under `title`, then removes the members. */
export function useRemoveMembers(conversationId: string) {
  const { t } = useTranslation("chats");
  const { backend } = useSession();
  const { confirmAction } = useDialogs();

  const [removeMembers] = useAsyncAction(async (userIds: string[], title: string) => {
    const isConfirmed = await confirmAction({
      title,
      message: t("group.removeMessage"),
      confirmLabel: t("group.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const userId of userIds)
      await backend.callApi("removeGroupChatMember", { conversationId, userId });
  });
  return removeMembers;
}
