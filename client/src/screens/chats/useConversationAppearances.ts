import { getPeerId, type Conversation } from "@quadmate/common/chats/conversation";
import { formatLectureKey } from "@quadmate/common/chats/lectureKey";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../components/text/joinDetails";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useProfiles } from "../../hooks/useProfiles";
import { useCurrentUser } from "../../providers/SessionProvider";
import { useLectureSubjects } from "./useLectureSubjects";

export interface ConversationAppearance {
  title: string;
  subtitle: string;
  photoUrl: string | null;
  /** True if `title` is a placeholder, such as "Deleted user". */
  isAnonymous: boolean;
  /** A lecture chat takes its name, colour and icon from the user's own subject. */
  subject: Subject | null;
}

/** Loads the profiles that `conversations` need and returns the getter of their appearance. */
export function useConversationAppearances(
  conversations: readonly Conversation[],
): (conversation: Conversation) => ConversationAppearance {
  const { t } = useTranslation("chats");
  const { id: userId, collegeName: ownCollegeName } = useCurrentUser();
  const hiddenUserIds = useHiddenUserIds();
  const lectureSubjects = useLectureSubjects();
  const getProfile = useProfiles(conversations.map((chat) => getPeerId(chat, userId)));

  return (conversation) => {
    if (conversation.type === "dm") {
      const { status, displayName, photoUrl, course, collegeName } = getProfile(
        getPeerId(conversation, userId),
      );
      return {
        title: displayName,
        subtitle: joinDetails(course, collegeName !== ownCollegeName && collegeName),
        photoUrl,
        isAnonymous: status !== "available",
        subject: null,
      };
    }

    const subject = lectureSubjects.get(conversation.id) ?? null;
    const count = conversation.memberIds.filter((id) => !hiddenUserIds.has(id)).length;
    return {
      title: conversation.name ?? subject?.name ?? formatLectureKey(conversation.lectureKey ?? ""),
      subtitle: joinDetails(subject?.code, subject?.section, t("memberCount", { count })),
      photoUrl: null,
      isAnonymous: false,
      subject,
    };
  };
}

export function useConversationAppearance(conversation: Conversation): ConversationAppearance {
  return useConversationAppearances([conversation])(conversation);
}
