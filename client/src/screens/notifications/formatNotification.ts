import type { DateFormatter } from "@quadmate/common/dates/createDateFormatter";
import type { PlannedNotification } from "@quadmate/common/notifications/planNotifications";
import { deriveId } from "@quadmate/common/records/deriveId";
import type { Task } from "@quadmate/common/tasks/task";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { joinDetails } from "../../components/text/joinDetails";
import type { LocalNotification, PushMessage } from "../../interfaces/PushService";
import { i18n } from "../../translations/i18n";

type SubjectsById = ReadonlyMap<string, Subject>;

/** Names the date, because a notification can be read days after it arrived. */
export function formatDeadline(task: Task, { formatDate, formatTime }: DateFormatter): string {
  return i18n.t(`notifications:content.${task.type}`, {
    date: formatDate(task.dueAt),
    time: formatTime(task.dueAt),
  });
}

function createMessage(
  planned: PlannedNotification,
  subjectsById: SubjectsById,
  formatter: DateFormatter,
): PushMessage {
  if (planned.kind === "taskReminder") {
    const { task } = planned;
    const subjectName = task.subjectId && subjectsById.get(task.subjectId)?.name;
    return {
      title: task.title,
      body: joinDetails(formatDeadline(task, formatter), subjectName),
      target: { type: "task", taskId: task.id },
    };
  }

  const { slot, date } = planned.occurrence;
  const subject = subjectsById.get(slot.subjectId)?.name ?? "";
  const target = { type: "class", seriesId: slot.seriesId, date } as const;
  if (planned.kind === "beforeClass") {
    const time = formatter.formatTime(slot.start);
    const body = joinDetails(i18n.t("notifications:content.beforeClass", { time }), slot.room);
    return { title: subject, body, target };
  }
  return {
    title: i18n.t("notifications:content.afterClass", { subject }),
    body: joinDetails(formatter.formatDate(date), formatter.formatTimeRange(slot.start, slot.end)),
    target,
  };
}

/** The id derives from the content, so that any edit replaces the scheduled notification. */
export function formatNotification(
  planned: PlannedNotification,
  subjectsById: SubjectsById,
  formatter: DateFormatter,
): LocalNotification {
  const { kind, triggerAt } = planned;
  const content = { kind, triggerAt, ...createMessage(planned, subjectsById, formatter) };
  return { id: deriveId("notification", JSON.stringify(content)), ...content };
}
