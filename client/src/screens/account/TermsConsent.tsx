import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../components/text/Text";
import { PolicyLinks } from "./PolicyLinks";

export function TermsConsent() {
  const { t } = useTranslation("account");
  return (
    <View className="mt-3">
      <Text variant="small" color="text-muted" className="-mb-2 text-center">
        {t("createAccount.consent")}
      </Text>
      <PolicyLinks />
    </View>
  );
}
