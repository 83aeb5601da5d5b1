import { getLectureConversationId, getLectureKey } from "@quadmate/common/chats/lectureKey";
import { getMembershipExpiry, LECTURE_GRACE_DAYS } from "@quadmate/common/chats/lectureMemberships";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useCurrentUser } from "../../providers/SessionProvider";

/** Opens the subject's lecture chat, or says why it has none. */
export function LectureChatButton({
  subject,
  className,
}: {
  subject: Subject;
  className?: string;
}) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const lectureKey = getLectureKey(useCurrentUser().collegeId, subject);
  const term = useRecord("terms", subject.termId);

  async function offerAddingCode() {
    const isConfirmed = await confirmAction({
      title: t("lecture.noCodeTitle"),
      message: t("lecture.noCodeMessage"),
      confirmLabel: t("lecture.addCode"),
    });
    if (isConfirmed) navigation.navigate("SubjectForm", { subjectId: subject.id });
  }

  function handlePress() {
    if (getMembershipExpiry(term) <= Date.now()) {
      showToast({
        message: t("lecture.ended", { count: LECTURE_GRACE_DAYS }),
        icon: "archive-outline",
      });
    } else if (lectureKey === null) {
      void offerAddingCode();
    } else {
      navigation.navigate("Conversation", { conversationId: getLectureConversationId(lectureKey) });
    }
  }

  return (
    <Button
      variant="secondary"
      icon="forum-outline"
      label={t("lecture.button")}
      onPress={handlePress}
      className={className}
    />
  );
}
