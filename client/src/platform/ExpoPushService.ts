import { notificationTargetSchema } from "@quadmate/common/notifications/notificationTarget";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  PushMessage,
  PushService,
} from "../interfaces/PushService";
import {
  ATTENDANCE_ACTIONS,
  ATTENDANCE_CATEGORY_ID,
  configureNotifications,
} from "./configureNotifications";

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android can report `granted` while the app's notifications are switched off in its settings.
  return response.canAskAgain && !response.granted ? "requestable" : "blocked";
}

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && "type" in trigger && trigger.type === "push";
}

/** The app draws its own banner for a remote message, so the system presents only local ones. */
function getForegroundBehavior(notification: Notifications.Notification) {
  const isPresented = !isRemote(notification);
  return Promise.resolve({
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  });
}

export class ExpoPushService implements PushService {
  private isConfigured = false;
  private lastResponseKey: string | null = null;

  constructor() {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  }

  /** Uses the device token, because `getExpoPushTokenAsync` would contact Expo's servers. */
  async register(): Promise<string> {
    const token = await Notifications.getDevicePushTokenAsync();
    return String(token.data);
  }

  unregister(): Promise<void> {
    return Notifications.unregisterForNotificationsAsync();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { title, body, data } = notification.request.content;
      const target = notificationTargetSchema.safeParse(data).data;
      if (!target || !isRemote(notification)) return;
      handler({ title: title ?? "", body: body ?? "", target });
    });
    return () => subscription.remove();
  }

  onResponse(handler: (response: NotificationResponse) => void): () => void {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      this.consumeResponse(response, handler),
    );
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) this.consumeResponse(launchResponse, handler);
    return () => subscription.remove();
  }

  async getPermission(): Promise<NotificationPermission> {
    return toPermission(await Notifications.getPermissionsAsync());
  }

  async requestPermission(): Promise<NotificationPermission> {
    // Android 13 shows its prompt only once a channel exists.
    await this.ensureConfiguration();
    return toPermission(await Notifications.requestPermissionsAsync());
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }

  async listScheduledIds(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    await this.ensureConfiguration();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title: notification.title,
        body: notification.body,
        data: notification.target,
        sound: true,
        ...(notification.kind === "afterClass" && { categoryIdentifier: ATTENDANCE_CATEGORY_ID }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.triggerAt,
        channelId: notification.kind,
      },
    });
  }

  cancelNotification(id: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(id);
  }

  async clearNotifications(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  }

  private async ensureConfiguration(): Promise<void> {
    if (this.isConfigured) return;
    await configureNotifications();
    this.isConfigured = true;
  }

  private consumeResponse(
    { notification: { request }, actionIdentifier }: Notifications.NotificationResponse,
    handler: (response: NotificationResponse) => void,
  ): void {
    Notifications.clearLastNotificationResponse();
    // The response that launched the app can also reach the listener.
    const responseKey = `${request.identifier}/${actionIdentifier}`;
    if (responseKey === this.lastResponseKey) return;
    this.lastResponseKey = responseKey;

    // Android leaves a notification in the tray after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(request.identifier);
    const target = notificationTargetSchema.safeParse(request.content.data).data;
    const action = ATTENDANCE_ACTIONS.find((value) => value === actionIdentifier) ?? "open";
    if (target) handler({ target, action });
  }
}
