import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../components/text/Text";

const STEP_COUNT = 3;

export function OnboardingProgress({ stepNumber }: { stepNumber: 1 | 2 | 3 }) {
  const { t } = useTranslation("account");
  const label = t("onboarding.step", { stepNumber, stepCount: STEP_COUNT });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("onboarding.progress")}
      aria-valuetext={label}
      className="flex-row items-center gap-3 pr-2.5"
    >
      <View className="h-2 flex-1 rounded-full bg-surface-muted">
        <View
          className="h-2 rounded-full bg-accent"
          style={{ width: `${(100 * stepNumber) / STEP_COUNT}%` }}
        />
      </View>
      <Text variant="small" color="text-muted">
        {label}
      </Text>
    </View>
  );
}
