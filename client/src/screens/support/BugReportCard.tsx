import type { BugReport } from "@quadmate/common/support/bugReport";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "../../components/avatars/Avatar";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/layout/Card";
import { MediaImage } from "../../components/media/MediaImage";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useNow } from "../../hooks/useNow";
import { useProfile } from "../../hooks/useProfiles";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { formatDuration } from "../../translations/formatDuration";
import { CrashDetails } from "./CrashDetails";

export function BugReportCard({ bugReport }: { bugReport: BugReport }) {
  const { t } = useTranslation(["settings", "common"]);
  const { backend } = useSession();
  const { confirmAction } = useDialogs();
  const { displayName, photoUrl } = useProfile(bugReport.userId);
  const now = useNow();
  const { id, screenshotUrl, screenshotWidth, screenshotHeight, crashRecords } = bugReport;

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("console.deleteTitle"),
      message: t("console.deleteMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await backend.callApi("deleteBugReport", { bugReportId: id });
  });

  return (
    <Card role="article" className="mb-3 gap-3">
      <View className="-mr-2 flex-row items-center gap-3">
        <Avatar name={displayName} photoUrl={photoUrl} />
        <View className="flex-1">
          <Text bold numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="small" color="text-muted">
            {joinDetails(
              t("console.version", { version: bugReport.appVersion }),
              bugReport.systemVersion,
              formatDuration(now - bugReport.createdAt),
            )}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          color="text-muted"
          label={t("console.delete")}
          onPress={confirmDeletion}
        />
      </View>
      <Text selectable>{bugReport.text}</Text>
      {screenshotUrl !== null && screenshotWidth !== null && screenshotHeight !== null && (
        <View className="self-start overflow-hidden rounded-control border border-border">
          <MediaImage
            mediaUrl={screenshotUrl}
            width={screenshotWidth}
            height={screenshotHeight}
            maxWidth={240}
            maxHeight={240}
            label={t("console.screenshot", { name: displayName })}
          />
        </View>
      )}
      {crashRecords.length > 0 && <AttachedCrashes key={id} crashRecords={crashRecords} />}
    </Card>
  );
}

function AttachedCrashes({ crashRecords }: Pick<BugReport, "crashRecords">) {
  const { t } = useTranslation("settings");
  const [isExpanded, setIsExpanded] = useState(false);
  const count = crashRecords.length;

  return (
    <>
      <Button
        isCompact
        variant="neutral"
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        label={t(isExpanded ? "console.hideCrashes" : "console.showCrashes", { count })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        crashRecords.map((record, index) => <CrashDetails key={index} record={record} />)}
    </>
  );
}
