import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { CodeCard, CodeCardSkeleton } from "../../components/codes/CodeCard";
import { Card } from "../../components/layout/Card";
import { formatClipDuration } from "../../components/media/formatClipDuration";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../providers/ServicesProvider";

interface PairingStepsProps {
  /** Undefined while the code loads. */
  code: string | undefined;
  remainingMs: number;
}

export function PairingSteps({ code, remainingMs }: PairingStepsProps) {
  const { t } = useTranslation("pairing");
  const { backend, shareText } = useServices();
  const pageUrl = `${backend.functionsUrl}/pair`;
  const [sharePageUrl] = useAsyncAction(() => shareText(pageUrl));

  return (
    <>
      <StepHeading stepNumber={1} title={t("steps.open")} />
      <Card className="flex-row items-center gap-3">
        <Text testID="page-address" selectable bold color="accent" className="min-w-0 flex-1">
          {pageUrl.replace(/^https:\/\//, "")}
        </Text>
        <IconButton
          icon="share-variant-outline"
          color="accent"
          className="bg-accent-soft"
          label={t("steps.share")}
          onPress={sharePageUrl}
        />
      </Card>
      <StepHeading stepNumber={2} title={t("steps.enter")} />
      {code === undefined ? (
        <CodeCardSkeleton />
      ) : (
        <CodeCard
          code={code}
          caption={t("code.countdown", { time: formatClipDuration(remainingMs) })}
        />
      )}
    </>
  );
}

function StepHeading({ stepNumber, title }: { stepNumber: number; title: string }) {
  return (
    <View className="flex-row items-center gap-2.5 px-1.5">
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent">
        <Text variant="small" bold color="on-accent">
          {stepNumber}
        </Text>
      </View>
      <Text role="heading" bold className="flex-1">
        {title}
      </Text>
    </View>
  );
}
