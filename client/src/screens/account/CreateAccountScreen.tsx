import { useTranslation } from "react-i18next";
import { Text } from "../../components/text/Text";
import { NewPasswordFlow } from "./NewPasswordFlow";
import { PolicyLinks } from "./PolicyLinks";
import { useSignIn } from "./useSignIn";

export function CreateAccountScreen() {
  const { t } = useTranslation("account");
  const { signIn } = useSignIn();
  return (
    <NewPasswordFlow variant="createAccount" email="" onSubmit={signIn}>
      <Text variant="small" color="text-muted" className="-mb-5 mt-4 text-center">
        {t("createAccount.consent")}
      </Text>
      <PolicyLinks />
    </NewPasswordFlow>
  );
}
