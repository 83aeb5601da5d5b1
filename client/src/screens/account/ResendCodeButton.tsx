import { SECOND_MS } from "@quadmate/common/dates/durations";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  sentAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ sentAt, ...buttonProps }: ResendCodeButtonProps) {
  const { t } = useTranslation("account");
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds <= 0) {
    return <Button variant="link" label={t("code.resend")} {...buttonProps} />;
  }
  return (
    <View className="min-h-11 justify-center">
      <Text variant="small" color="text-muted" className="text-center">
        {t("code.resendIn", { time: `0:${String(remainingSeconds).padStart(2, "0")}` })}
      </Text>
    </View>
  );
}
