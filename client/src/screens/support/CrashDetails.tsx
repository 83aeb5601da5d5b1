import type { CrashRecord } from "@quadmate/common/support/crashRecord";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useLocale } from "../../providers/LocaleProvider";

/** Shows every field of `record`, so that the user sees exactly what a report would include. */
export function CrashDetails({ record }: { record: CrashRecord }) {
  const { t } = useTranslation("settings");
  const { formatDate, formatTime } = useLocale();
  const { errorName, screenName, occurredAt, appVersion, frames } = record;

  return (
    <View className="gap-2">
      <View>
        <Text bold>
          {screenName === null
            ? t("crashes.uncaught", { errorName })
            : t("crashes.onScreen", { errorName, screenName })}
        </Text>
        <Text variant="small" color="text-muted">
          {joinDetails(
            `${formatDate(occurredAt, "short")}, ${formatTime(occurredAt)}`,
            t("version", { version: appVersion }),
          )}
        </Text>
      </View>
      {frames.length > 0 && (
        <View className="rounded-[14px] bg-background p-3">
          <Text selectable variant="caption" color="text-muted">
            {frames.join("\n")}
          </Text>
        </View>
      )}
    </View>
  );
}
