import { i18n } from "../../translations/i18n";
import type { ConfirmOptions } from "./ConfirmSheet";

export function getDiscardOptions(): ConfirmOptions {
  return {
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("actions.discard"),
    cancelLabel: i18n.t("discard.keepEditing"),
    isDestructive: true,
  };
}
