import { Linking } from "react-native";
import { showToast } from "../../components/feedback/showToast";
import { i18n } from "../../translations/i18n";

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: i18n.t("chats:message.linkFailed") }));
}
