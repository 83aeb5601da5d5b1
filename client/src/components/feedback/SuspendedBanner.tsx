import { reportReasonSchema } from "@quadmate/common/moderation/report";
import { useTranslation } from "react-i18next";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useLocale } from "../../providers/LocaleProvider";
import { useCurrentUser } from "../../providers/SessionProvider";
import { Banner } from "./Banner";

/** Says why and until when the user is suspended. Renders nothing for an active user. */
export function SuspendedBanner({ className }: { className?: string }) {
  const { t } = useTranslation("people");
  const { formatDate, formatTime } = useLocale();
  const { statusReason, suspendedUntil } = useCurrentUser();
  const isSuspended = useIsSuspended();
  if (!isSuspended || suspendedUntil === null) return null;

  const reason = reportReasonSchema.catch("other").parse(statusReason);
  return (
    <Banner
      tone="warning"
      icon="account-lock-outline"
      title={t("suspension.title", {
        date: formatDate(suspendedUntil),
        time: formatTime(suspendedUntil),
      })}
      message={t(`suspension.messages.${reason}`)}
      className={className}
    />
  );
}
