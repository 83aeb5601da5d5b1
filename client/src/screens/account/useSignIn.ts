import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccountController, useAccountState } from "../../providers/AccountProvider";
import { useDialogs } from "../../providers/DialogProvider";
import type { Credentials } from "../../services/account/authenticateUser";
import { flushUnsyncedChanges } from "../../services/session/flushUnsyncedChanges";

/** Signs in from the Welcome screen, or over an open account whose session has expired. */
export function useSignIn() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const accountController = useAccountController();
  const account = useAccountState();
  const { confirmAction } = useDialogs();

  /** Asks first if signing in as `email` would erase the open account's unsynced changes. */
  async function confirmAccountSwitch(email: string): Promise<boolean> {
    if (account.status !== "signedIn" || account.email === email) return true;
    const count = await flushUnsyncedChanges(account.session);
    if (count === 0) return true;
    return confirmAction({
      title: t("signOut.unsyncedTitle", { count }),
      message: t("switchAccount.message", { count, email: account.email }),
      confirmLabel: t("switchAccount.confirm"),
      isDestructive: true,
    });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await accountController.signIn(credentials);
    // Any other outcome replaces the navigator.
    const hasResumedSession = accountController.state.getState() === account;
    if (hasResumedSession) navigation.dispatch(StackActions.popToTop());
  }

  return { confirmAccountSwitch, signIn };
}
