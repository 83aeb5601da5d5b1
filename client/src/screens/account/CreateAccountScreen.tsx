import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/showToast";
import { useAccountController } from "../../providers/AccountProvider";
import type { Credentials } from "../../services/account/authenticateUser";
import { NewPasswordFlow } from "./NewPasswordFlow";
import { TermsConsent } from "./TermsConsent";
import { useSignIn } from "./useSignIn";

export function CreateAccountScreen() {
  const { t } = useTranslation("account");
  const { signIn } = useSignIn();
  const accountController = useAccountController();

  /** Only the code proves the address, so an existing account cannot be disclosed any earlier. */
  async function createAccount(credentials: Credentials) {
    await signIn(credentials);
    const hasExistingAccount = accountController.state.getState().status === "signedIn";
    if (hasExistingAccount) {
      showToast(
        {
          icon: "account-check-outline",
          title: t("createAccount.existingTitle"),
          message: t("createAccount.existingMessage"),
        },
        "top",
      );
    }
  }

  return (
    <NewPasswordFlow variant="createAccount" email="" onSubmit={createAccount}>
      <TermsConsent />
    </NewPasswordFlow>
  );
}
