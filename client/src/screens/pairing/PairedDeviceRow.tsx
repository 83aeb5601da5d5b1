import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import type { PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { ListRow } from "../../components/lists/ListRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useServices } from "../../providers/ServicesProvider";

const ACTIVE_WINDOW_MS = 2 * MINUTE_MS;

export function PairedDeviceRow({ device, now }: { device: PairedDevice; now: number }) {
  const { t } = useTranslation("pairing");
  const { backend } = useServices();
  const { confirmAction } = useDialogs();
  const { formatDate, formatTime } = useLocale();
  const { id: deviceId, label, lastSeen } = device;

  const [revokeDevice, isRevoking] = useAsyncAction(async () => {
    await backend.callApi("revokePairing", { deviceId });
    showToast({ message: t("revoke.done", { label }), icon: "check" });
  });

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t("revoke.title", { label }),
      message: t("revoke.message"),
      confirmLabel: t("revoke.action"),
      isDestructive: true,
    });
    if (isConfirmed) await revokeDevice();
  }

  function describeLastSeen() {
    if (now - lastSeen < ACTIVE_WINDOW_MS) return t("devices.activeNow");
    const time = formatTime(lastSeen);
    return toLocalDate(lastSeen) === toLocalDate(now)
      ? t("devices.lastSeenToday", { time })
      : t("devices.lastSeen", { date: formatDate(lastSeen, "short"), time });
  }

  return (
    <ListRow
      icon="laptop"
      title={label}
      subtitle={describeLastSeen()}
      action={
        <Button
          isCompact
          variant="danger"
          label={t("revoke.action")}
          accessibilityLabel={t("revoke.actionLabel", { label })}
          isLoading={isRevoking}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
