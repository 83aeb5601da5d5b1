import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  PushMessage,
  PushService,
} from "../../client/src/interfaces/PushService";

export interface PushScript {
  permission?: NotificationPermission;
  /** The permission after the system prompt. */
  promptResult?: NotificationPermission;
  /** Null makes `register` reject, as in Expo Go on Android. */
  token?: string | null;
  /** The response that launched the app. */
  launchResponse?: NotificationResponse;
}

/** Records calls and emits scripted messages and responses. */
export class FakePushService implements PushService {
  readonly calls: (keyof PushService)[] = [];
  scheduledNotifications: LocalNotification[] = [];
  permission: NotificationPermission;
  promptResult: NotificationPermission;
  token: string | null;
  private launchResponse: NotificationResponse | null;
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();

  constructor(script: PushScript = {}) {
    const { permission = "requestable", promptResult = "granted", token = "fake-token" } = script;
    this.permission = permission;
    this.promptResult = promptResult;
    this.token = token;
    this.launchResponse = script.launchResponse ?? null;
  }

  emitMessage(message: PushMessage): void {
    for (const handler of this.messageHandlers) handler(message);
  }

  register(): Promise<string> {
    this.calls.push("register");
    if (this.token === null) return Promise.reject(new Error("token is scripted as null"));
    return Promise.resolve(this.token);
  }

  unregister(): Promise<void> {
    this.calls.push("unregister");
    return Promise.resolve();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.calls.push("onMessage");
    this.messageHandlers.add(handler);
    return () => void this.messageHandlers.delete(handler);
  }

  onResponse(handler: (response: NotificationResponse) => void): () => void {
    this.calls.push("onResponse");
    if (this.launchResponse) handler(this.launchResponse);
    this.launchResponse = null;
    return () => undefined;
  }

  getPermission(): Promise<NotificationPermission> {
    this.calls.push("getPermission");
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    this.calls.push("requestPermission");
    if (this.permission === "requestable") this.permission = this.promptResult;
    return Promise.resolve(this.permission);
  }

  openSystemSettings(): Promise<void> {
    this.calls.push("openSystemSettings");
    return Promise.resolve();
  }

  listScheduledIds(): Promise<string[]> {
    this.calls.push("listScheduledIds");
    return Promise.resolve(this.scheduledNotifications.map(({ id }) => id));
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    this.calls.push("scheduleNotification");
    this.scheduledNotifications.push(notification);
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.calls.push("cancelNotification");
    this.scheduledNotifications = this.scheduledNotifications.filter((entry) => entry.id !== id);
    return Promise.resolve();
  }

  clearNotifications(): Promise<void> {
    this.calls.push("clearNotifications");
    this.scheduledNotifications = [];
    return Promise.resolve();
  }
}
