import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/showToast";
import { useAccountController } from "../../providers/AccountProvider";
import type { ScreenProps } from "../../routes/routeParams";
import type { Credentials } from "../../services/account/authenticateUser";
import { NewPasswordFlow } from "./NewPasswordFlow";
import { useAccountEmail } from "./useAccountEmail";

/** Confirms by code instead of the old password, so it also serves accounts that have none. */
export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const { t } = useTranslation("account");
  const accountController = useAccountController();
  const email = useAccountEmail();

  async function savePassword(credentials: Credentials) {
    // A new password revokes every session, so this phone signs in again.
    await accountController.signIn(credentials);
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t("changePassword.saved"), icon: "check-circle-outline" });
  }

  return <NewPasswordFlow variant="changePassword" email={email} onSubmit={savePassword} />;
}
