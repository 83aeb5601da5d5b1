import { useStore } from "zustand";
import { useSession } from "../providers/SessionProvider";
import { getNotificationScheduler } from "../services/notifications/NotificationScheduler";
import { useAsyncAction } from "./useAsyncAction";

/** `permission` is null until the system has been asked for its state. */
export function useNotificationPermission() {
  const session = useSession();
  const scheduler = getNotificationScheduler(session);
  const permission = useStore(scheduler.state, (state) => state.permission);

  /** Shows the system prompt, or the phone's settings once the prompt is no longer available. */
  const [enableNotifications] = useAsyncAction(() =>
    permission === "blocked"
      ? session.services.pushService.openSystemSettings()
      : scheduler.requestPermission(),
  );

  return {
    permission,
    enableNotifications,
    requestPermission: () => scheduler.requestPermission(),
  };
}
