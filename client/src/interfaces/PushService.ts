import type { NotificationTarget } from "@quadmate/common/notifications/notificationTarget";

/** The system prompt can still be shown while `requestable`; `blocked` needs the system settings. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export interface PushMessage {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotification extends PushMessage {
  id: string;
  kind: "taskReminder" | "beforeClass" | "afterClass";
  triggerAt: number;
}

export interface NotificationResponse {
  target: NotificationTarget;
  /** `open` is a tap on the notification; the others are the buttons of `afterClass`. */
  action: "open" | "went" | "bunked";
}

/** Each `on…` method returns the function that unsubscribes `handler`. */
export interface PushService {
  /** Resolves to this device's APNs or FCM token. Rejects if the system issues none. */
  register(): Promise<string>;
  /** Invalidates the token. */
  unregister(): Promise<void>;
  /** Reports remote messages that arrive in the foreground, where the system shows no banner. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Reports each response once, including the one that launched the app. */
  onResponse(handler: (response: NotificationResponse) => void): () => void;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  clearNotifications(): Promise<void>;
}
