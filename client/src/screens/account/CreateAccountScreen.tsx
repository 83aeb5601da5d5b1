import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/showToast";
import { Text } from "../../components/text/Text";
import { useAccountController } from "../../providers/AccountProvider";
import type { Credentials } from "../../services/account/authenticateUser";
import { NewPasswordFlow } from "./NewPasswordFlow";
import { PolicyLinks } from "./PolicyLinks";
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
      <Text variant="small" color="text-muted" className="-mb-5 mt-4 text-center">
        {t("createAccount.consent")}
      </Text>
      <PolicyLinks />
    </NewPasswordFlow>
  );
}
