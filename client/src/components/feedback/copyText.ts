import { setStringAsync } from "expo-clipboard";
import { i18n } from "../../translations/i18n";
import { showErrorToast, showToast } from "./showToast";

export function copyText(text: string): void {
  setStringAsync(text).then(
    () => showToast({ message: i18n.t("states.copied"), icon: "content-copy" }),
    showErrorToast,
  );
}
