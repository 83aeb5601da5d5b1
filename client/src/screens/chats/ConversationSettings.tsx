import {
  type Conversation,
  groupNameSchema,
  MAX_GROUP_SIZE,
} from "@quadmate/common/chats/conversation";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { SwitchRow } from "../../components/lists/SelectionRows";
import { NameSheet } from "../../components/sheets/NameSheet";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { setConversationMuted } from "../../services/chats/conversationStates";
import { useLectureSubjects } from "./useLectureSubjects";
import { useRemoveMembers } from "./useRemoveMembers";

export function ConversationSettings({ conversation }: { conversation: Conversation }) {
  const { id: conversationId, type, name, ownerId, memberIds } = conversation;
  const { t } = useTranslation(["chats", "common"]);
  const navigation = useNavigation();
  const { userId, records, backend } = useSession();
  const { confirmAction } = useDialogs();
  const isMuted = useRecord("conversationStates", conversationId)?.muted ?? false;
  const subject = useLectureSubjects().get(conversationId);
  const [isRenaming, setIsRenaming] = useState(false);
  const removeMembers = useRemoveMembers(conversationId);
  const hiddenUserIds = useHiddenUserIds();
  // A block hides these members from the list, so the owner cannot remove them there.
  const hiddenMemberIds = memberIds.filter((id) => hiddenUserIds.has(id));
  const isOwner = ownerId === userId;

  const [leaveGroup, isLeaving] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("group.leaveTitle", { name }),
      message: t(isOwner ? "group.leaveOwnerMessage" : "group.leaveMessage"),
      confirmLabel: t("group.leave"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.callApi("leaveGroupChat", { conversationId });
    navigation.dispatch(StackActions.popToTop());
  });

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="bell-off-outline"
          title={t("conversation.mute")}
          isChecked={isMuted}
          onChange={(muted) => setConversationMuted(records, conversationId, muted)}
        />
        {isOwner && (
          <ListRow
            icon="pencil-outline"
            title={t("group.rename")}
            onPress={() => setIsRenaming(true)}
          />
        )}
        {isOwner && memberIds.length < MAX_GROUP_SIZE && (
          <ListRow
            icon="account-plus-outline"
            title={t("group.addPeople")}
            onPress={() => navigation.navigate("AddChatMembers", { conversationId })}
          />
        )}
        {isOwner && hiddenMemberIds.length > 0 && (
          <ListRow
            icon="account-remove-outline"
            title={t("group.removeHidden")}
            isDestructive
            trailing={null}
            onPress={() => removeMembers(hiddenMemberIds, t("group.removeHiddenTitle"))}
          />
        )}
        {subject && (
          <ListRow
            icon="pencil-outline"
            title={t("lecture.editSubject")}
            subtitle={t("lecture.leaveHint")}
            onPress={() => navigation.navigate("SubjectForm", { subjectId: subject.id })}
          />
        )}
        {type === "group" && (
          <ListRow
            icon="logout"
            title={t("group.leave")}
            isDestructive
            isDisabled={isLeaving}
            trailing={null}
            onPress={leaveGroup}
          />
        )}
      </ListCard>
      {isRenaming && (
        <NameSheet
          title={t("group.rename")}
          label={t("group.name")}
          nameSchema={groupNameSchema}
          submitLabel={t("common:actions.save")}
          initialName={name ?? ""}
          onSubmit={(newName) =>
            backend.callApi("renameGroupChat", { conversationId, name: newName })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
