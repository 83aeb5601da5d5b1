import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../translations/i18n";

export const ATTENDANCE_CATEGORY_ID = "attendance";
export const ATTENDANCE_ACTIONS = ["went", "bunked"] as const;

/** One channel per kind, so that Android's settings can silence each kind separately. */
const CHANNEL_IDS = ["taskReminder", "beforeClass", "afterClass", "message"] as const;

/** Creates the Android channels and the action buttons. Repeating it changes nothing. */
export async function configureNotifications(): Promise<void> {
  if (Platform.OS === "android") {
    for (const channelId of CHANNEL_IDS) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t(`notifications:kinds.${channelId}`),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }

  await Notifications.setNotificationCategoryAsync(
    ATTENDANCE_CATEGORY_ID,
    ATTENDANCE_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: i18n.t(`notifications:actions.${action}`),
      // A terminated app receives no response from an action that stays in the background.
      options: { opensAppToForeground: true },
    })),
  );
}
