import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import { toLocalDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { showToast, showUndoToast } from "../../components/feedback/showToast";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useTimetable } from "../../hooks/useTimetable";
import type { NotificationResponse } from "../../interfaces/PushService";
import { useServices } from "../../providers/ServicesProvider";

/** Acts on a tap on a system notification or on one of its buttons. */
export function useNotificationResponses(): void {
  const { t } = useTranslation("notifications");
  const { pushService } = useServices();
  const navigation = useNavigation();
  const { slots, holidays, subjectsById } = useTimetable();
  const { markClasses } = useClassMarking();

  function handleClassResponse(
    seriesId: string,
    date: LocalDate,
    action: NotificationResponse["action"],
  ) {
    const occurrences = expandClassSlots(slots, holidays, { startDate: date, endDate: date });
    const occurrence = occurrences.find(({ slot }) => slot.seriesId === seriesId);
    const subject = occurrence && subjectsById.get(occurrence.slot.subjectId);

    if (!subject) {
      showToast({ message: t("marked.unavailable") });
    } else if (action !== "open") {
      const undo = markClasses([toMarkTarget(occurrence)], action);
      showUndoToast(t(`marked.${action}`, { subject: subject.name }), undo);
    } else if (date === toLocalDate(Date.now())) {
      navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
    } else {
      navigation.navigate("SubjectDetail", { subjectId: subject.id });
    }
  }

  const handleResponse = useEffectEvent(({ target, action }: NotificationResponse) => {
    switch (target.type) {
      case "task":
        return navigation.navigate("TaskForm", { taskId: target.taskId });
      case "conversation":
        return navigation.navigate("Conversation", { conversationId: target.conversationId });
      case "class":
        return handleClassResponse(target.seriesId, target.date, action);
    }
  });

  useEffect(() => pushService.onResponse((response) => handleResponse(response)), [pushService]);
}
