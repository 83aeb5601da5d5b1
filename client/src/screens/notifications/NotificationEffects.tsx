import { InAppReminder } from "./InAppReminder";
import { useNotificationResponses } from "./useNotificationResponses";
import { useNotificationScheduling } from "./useNotificationScheduling";
import { usePushTokenRegistration } from "./usePushTokenRegistration";

export function NotificationEffects() {
  useNotificationScheduling();
  useNotificationResponses();
  usePushTokenRegistration();
  return <InAppReminder />;
}
