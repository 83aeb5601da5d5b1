import type { Post } from "@quadmate/common/campus/post";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { showErrorToast } from "../../components/feedback/showToast";
import type { MenuItem } from "../../components/sheets/MenuSheet";
import { useOpenDirectChat } from "../../hooks/useOpenDirectChat";
import { useProfile } from "../../hooks/useProfiles";
import { useSafetyActions } from "../../hooks/useSafetyActions";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { deletePost } from "../../services/campus/postOutbox";

/** The author, delivery state and menu of a vibe or story. */
export function usePostActions(post: Post) {
  const { t } = useTranslation(["campus", "common"]);
  const navigation = useNavigation();
  const session = useSession();
  const { confirmAction } = useDialogs();
  const { createSafetyMenuItems } = useSafetyActions();
  const openDirectChat = useOpenDirectChat();
  const { id: postId, authorId } = post;
  const author = useProfile(authorId);
  const outboxItem = useStore(session.outbox.state, ({ items }) =>
    items.find(({ id }) => id === postId),
  );

  const openProfile = () => navigation.navigate("Profile", { userId: authorId });
  const retrySend = () => session.outbox.retryItem(postId);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t(`post.deleteTitle.${post.kind}`),
      message: t("post.deleteMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A queued post may already have reached the server, so the deletion is sent either way.
    deletePost(session, postId);
    await session.outbox.discardItem(postId).catch(showErrorToast);
  }

  function listMenuItems(): MenuItem[] {
    if (authorId === session.userId) {
      const label = t(outboxItem ? "common:actions.discard" : "common:actions.delete");
      return [{ label, icon: "trash-can-outline", isDestructive: true, onPress: confirmDeletion }];
    }
    return [
      { label: t("post.viewProfile"), icon: "account-outline", onPress: openProfile },
      { label: t("post.reply"), icon: "chat-outline", onPress: () => openDirectChat(authorId) },
      ...createSafetyMenuItems({ type: "post", postId }, { ...author, id: authorId }),
    ];
  }

  return { author, outboxItem, openProfile, retrySend, listMenuItems };
}
