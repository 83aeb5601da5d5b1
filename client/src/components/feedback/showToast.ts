import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "../../translations/getErrorMessage";
import { i18n } from "../../translations/i18n";
import type { IconName } from "../icons/Icon";

export interface ToastContent {
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Makes the whole toast pressable. */
  onPress?: () => void;
}

/** Results of the user's own actions go at the bottom; incoming events go at the top. */
export function showToast(content: ToastContent, position: "top" | "bottom" = "bottom"): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: "app",
    position,
    visibilityTime: content.action ? 6000 : 4000,
    props: content,
  });
}

export function showUndoToast(message: string, undo: () => void): void {
  showToast({ message, action: { label: i18n.t("actions.undo"), onPress: undo } });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), icon: "alert-circle-outline" });
}
