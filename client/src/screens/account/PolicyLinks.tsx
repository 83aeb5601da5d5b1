import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "../../components/text/Text";
import { useOpenPolicy } from "../../hooks/useOpenPolicy";

/** One line: "For students 18 and over · Terms · Privacy". */
export function PolicyLinks() {
  const { t } = useTranslation("account");
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="small" color="text-muted">
        {t("welcome.ageNote")}
      </Text>
      <PolicyLink policyName="terms" />
      <PolicyLink policyName="privacy" />
    </View>
  );
}

function PolicyLink({ policyName }: { policyName: "terms" | "privacy" }) {
  const { t } = useTranslation("account");
  const openPolicy = useOpenPolicy();
  const label = t(`welcome.${policyName}`);
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => openPolicy(policyName)}
      className="min-h-11 flex-row items-center gap-1 pl-1 active:opacity-60"
    >
      <Text variant="small" color="text-muted">
        ·
      </Text>
      <Text variant="small" bold color="accent">
        {label}
      </Text>
    </Pressable>
  );
}
