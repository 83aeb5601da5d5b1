import { useTranslation } from "react-i18next";
import { useAccountController } from "../../providers/AccountProvider";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { flushUnsyncedChanges } from "../../services/session/flushUnsyncedChanges";

/** Tries to sync, asks for confirmation, and warns if changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation("account");
  const session = useSession();
  const accountController = useAccountController();
  const { confirmAction } = useDialogs();

  return async function signOut() {
    const count = await flushUnsyncedChanges(session);
    const isConfirmed = await confirmAction(
      count === 0
        ? {
            title: t("signOut.title"),
            message: t("signOut.message"),
            confirmLabel: t("signOut.confirm"),
          }
        : {
            title: t("signOut.unsyncedTitle", { count }),
            message: t("signOut.unsyncedMessage", { count }),
            confirmLabel: t("signOut.confirmUnsynced"),
            cancelLabel: t("signOut.cancelUnsynced"),
            isDestructive: true,
          },
    );
    if (isConfirmed) await accountController.signOut();
  };
}
