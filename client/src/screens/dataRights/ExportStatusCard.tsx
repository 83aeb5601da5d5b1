import type { ExportJob, ExportStatus } from "@quadmate/common/dataRights/exportJob";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/icons/Icon";
import { SummaryCard } from "../../components/layout/SummaryCard";
import { Text } from "../../components/text/Text";
import { useLocale } from "../../providers/LocaleProvider";
import type { ColorName } from "../../theme/theme";

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

const ICONS: Record<ExportStatus, { name: IconName; color: ColorName }> = {
  none: { name: "folder-zip-outline", color: "on-hero" },
  queued: { name: "timer-sand", color: "hero-warning" },
  ready: { name: "check-bold", color: "hero-success" },
  failed: { name: "alert-circle-outline", color: "hero-danger" },
};

interface ExportStatusCardProps {
  status: ExportStatus;
  job: ExportJob | null;
}

export function ExportStatusCard({
  status,
  job,
  children,
}: PropsWithChildren<ExportStatusCardProps>) {
  const { t } = useTranslation("dataRights");
  const { formatDate, formatTime } = useLocale();

  function getMessage(): string {
    if (!job || status === "none") return t("export.none.message");
    if (status === "queued") return t("export.queued.message");
    if (status === "failed") return t("export.failed.message");
    return t("export.ready.message", {
      date: formatDate(job.createdAt, "short"),
      time: formatTime(job.createdAt),
      expiryDate: formatDate(job.expiresAt, "long"),
    });
  }

  return (
    <SummaryCard
      header={
        <View className="flex-row items-center justify-between">
          <View className="size-12 items-center justify-center rounded-control bg-white/15">
            <Icon {...ICONS[status]} size={26} />
          </View>
          {job && status === "ready" && <ArchiveSize byteCount={job.byteCount} />}
        </View>
      }
      title={t(`export.${status}.title`)}
      message={getMessage()}
    >
      {children}
    </SummaryCard>
  );
}

function ArchiveSize({ byteCount }: { byteCount: number }) {
  const { t } = useTranslation("dataRights");
  return (
    <View className="rounded-full bg-white/15 px-3 py-1.5">
      <Text variant="small" bold color="on-hero">
        {byteCount < MEGABYTE
          ? t("export.kilobytes", { size: Math.floor(byteCount / KILOBYTE) })
          : t("export.megabytes", { size: Math.round(byteCount / MEGABYTE) })}
      </Text>
    </View>
  );
}
