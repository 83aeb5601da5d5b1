import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ConfirmOptions } from "../components/sheets/ConfirmSheet";
import { useDialogs } from "../providers/DialogProvider";

/**
 * Asks before an edited form is left. Returns `leaveForm`, which leaves without asking: call it
 * after saving, optionally with the navigation to perform in place of going back.
 */
export function useDiscardGuard(isDirty: boolean, confirmOptions?: Partial<ConfirmOptions>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    if (isSaved.current) return Promise.resolve(true);
    return confirmAction({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("actions.discard"),
      cancelLabel: t("discard.keepEditing"),
      isDestructive: true,
      ...confirmOptions,
    });
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function leaveForm(navigate = () => navigation.goBack()): void {
    isSaved.current = true;
    navigate();
  };
}
