import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { LocalNotification } from "../interfaces/PushService";
import { ExpoPushService } from "./ExpoPushService";

// The mock omits getExpoPushTokenAsync, the only call that enables requests to Expo's servers.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeMock = jest.requireMock("expo-notifications");
const CLASS_TARGET = { type: "class", seriesId: "slot-1", date: "2027-02-08" } as const;
const CONVERSATION_TARGET = { type: "conversation", conversationId: "conversation-1" };
const AFTER_CLASS: LocalNotification = {
  id: "notification-1",
  kind: "afterClass",
  triggerAt: Date.UTC(2027, 1, 8, 10),
  title: "Did you go to Algorithms?",
  body: "9:00 – 10:00",
  target: CLASS_TARGET,
};

function buildNotification(triggerType: string, data: object) {
  const content = { title: "Mira", body: "Lunch?", data };
  return { request: { identifier: "notification-1", trigger: { type: triggerType }, content } };
}

function buildResponse(actionIdentifier: string) {
  return { actionIdentifier, notification: buildNotification("date", CLASS_TARGET) };
}

function emitNativeEvent(addListener: jest.Mock, event: object): void {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

const handler = jest.fn();
let pushService: ExpoPushService;

beforeEach(() => {
  jest.resetAllMocks();
  pushService = new ExpoPushService();
});

describe("permission", () => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
    [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
    [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
    [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
  ])("maps %j to %s", async (response, expected) => {
    nativeMock.getPermissionsAsync.mockResolvedValue(response);

    expect(await pushService.getPermission()).toBe(expected);
  });

  it("creates channels before the prompt, on Android only", async () => {
    let channelCountAtPrompt;
    nativeMock.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = nativeMock.setNotificationChannelAsync.mock.calls.length;
      return { status: "granted" };
    });

    await pushService.requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.OS === "android" ? 4 : 0);
  });
});

describe("register", () => {
  it("returns the device token", async () => {
    nativeMock.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token-1" });

    expect(await pushService.register()).toBe("token-1");
  });

  it("rejects where the token call throws, as in Expo Go on Android", async () => {
    nativeMock.getDevicePushTokenAsync.mockRejectedValue(new Error("removed from Expo Go"));

    await expect(pushService.register()).rejects.toThrow("removed from Expo Go");
  });
});

describe("scheduling", () => {
  it("uses a date trigger on the channel of the notification's kind", async () => {
    await pushService.scheduleNotification(AFTER_CLASS);

    expect(nativeMock.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      {
        identifier: AFTER_CLASS.id,
        trigger: { type: "date", date: AFTER_CLASS.triggerAt, channelId: "afterClass" },
      },
    ]);
  });

  it("adds Went and Bunked buttons after a class", async () => {
    await pushService.scheduleNotification(AFTER_CLASS);

    const [{ content }] = nativeMock.scheduleNotificationAsync.mock.lastCall;
    expect(nativeMock.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
      content.categoryIdentifier,
      [
        { identifier: "went", buttonTitle: "Went" },
        { identifier: "bunked", buttonTitle: "Bunked" },
      ],
    ]);
  });

  it("adds no buttons before a class", async () => {
    await pushService.scheduleNotification({ ...AFTER_CLASS, kind: "beforeClass" });

    const [{ content }] = nativeMock.scheduleNotificationAsync.mock.lastCall;
    expect(content).not.toHaveProperty("categoryIdentifier");
  });

  it("clears scheduled and delivered notifications", async () => {
    await pushService.clearNotifications();

    expect(nativeMock.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(nativeMock.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe("foreground delivery", () => {
  it.each([
    ["date", true],
    ["push", false],
  ])("gives a %s trigger shouldShowBanner %s", async (triggerType, shouldShowBanner) => {
    const [{ handleNotification }] = nativeMock.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(buildNotification(triggerType, {}))).toMatchObject({
      shouldShowBanner,
    });
  });

  it("reports a remote message", () => {
    pushService.onMessage(handler);

    emitNativeEvent(
      nativeMock.addNotificationReceivedListener,
      buildNotification("push", CONVERSATION_TARGET),
    );

    expect(handler).toHaveBeenCalledWith({
      title: "Mira",
      body: "Lunch?",
      target: CONVERSATION_TARGET,
    });
  });

  it.each([
    ["a local notification", buildNotification("date", CLASS_TARGET)],
    [
      "a malformed target",
      buildNotification("push", { type: "conversation", conversationId: "a/b" }),
    ],
  ])("does not report %s as a message", (_description, notification) => {
    pushService.onMessage(handler);

    emitNativeEvent(nativeMock.addNotificationReceivedListener, notification);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe("responses", () => {
  it("reports the tap that launched the app", () => {
    nativeMock.getLastNotificationResponse.mockReturnValue(
      buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER),
    );

    pushService.onResponse(handler);

    expect(handler).toHaveBeenCalledWith({ target: CLASS_TARGET, action: "open" });
  });

  it("reports a launch response once when the listener also receives it", () => {
    nativeMock.getLastNotificationResponse.mockReturnValue(buildResponse("went"));
    pushService.onResponse(handler);

    emitNativeEvent(nativeMock.addNotificationResponseReceivedListener, buildResponse("went"));

    expect(handler.mock.calls).toEqual([[{ target: CLASS_TARGET, action: "went" }]]);
  });

  it("dismisses the notification whose button was pressed", () => {
    pushService.onResponse(handler);

    emitNativeEvent(nativeMock.addNotificationResponseReceivedListener, buildResponse("bunked"));

    expect(nativeMock.dismissNotificationAsync).toHaveBeenCalledWith("notification-1");
  });
});
