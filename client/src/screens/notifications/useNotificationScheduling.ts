import {
  AFTER_CLASS_SETTING,
  BEFORE_CLASS_SETTING,
  CLASS_LEAD_MINUTES_SETTING,
  TASK_REMINDERS_SETTING,
} from "@quadmate/common/notifications/notificationSettings";
import {
  planNotifications,
  type NotificationSources,
} from "@quadmate/common/notifications/planNotifications";
import { useEffect, useEffectEvent } from "react";
import { useNow } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useSetting } from "../../hooks/useSetting";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useSession } from "../../providers/SessionProvider";
import { getNotificationScheduler } from "../../services/notifications/NotificationScheduler";
import { formatNotification } from "./formatNotification";

/** Keeps planning out of the frame in which an edit is drawn. */
const UPDATE_DEBOUNCE_MS = 300;

/** Updates the schedule after any edit or sync, each minute, and on leaving or reopening the app. */
export function useNotificationScheduling(): void {
  const session = useSession();
  const locale = useLocale();
  const now = useNow();
  const isForeground = useIsForeground();
  const tasks = useRecords("tasks");
  const { slots, holidays, subjectsById } = useTimetable();
  const [taskReminder] = useSetting(TASK_REMINDERS_SETTING);
  const [beforeClass] = useSetting(BEFORE_CLASS_SETTING);
  const [afterClass] = useSetting(AFTER_CLASS_SETTING);
  const [classLeadMinutes] = useSetting(CLASS_LEAD_MINUTES_SETTING);

  const updateSchedule = useEffectEvent(() => {
    const sources: NotificationSources = {
      tasks,
      slots,
      holidays,
      classLeadMinutes,
      enabledKinds: { taskReminder, beforeClass, afterClass },
      isClassMarked: (id) => session.records.getRecord("attendanceMarks", id) !== undefined,
    };
    void getNotificationScheduler(session).updateSchedule({
      tasks,
      listNotifications: (instant) =>
        planNotifications(sources, instant).map((planned) =>
          formatNotification(planned, subjectsById, locale),
        ),
    });
  });

  useEffect(() => updateSchedule(), [now, isForeground, locale]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = session.records.state.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => updateSchedule(), UPDATE_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [session]);
}
