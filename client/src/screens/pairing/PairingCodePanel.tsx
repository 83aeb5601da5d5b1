import { SECOND_MS } from "@quadmate/common/dates/durations";
import {
  PAIRING_CODE_LIFETIME_MINUTES,
  PAIRING_CODE_LIFETIME_MS,
  type PairedDevice,
} from "@quadmate/common/pairing/pairedDevice";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useNow } from "../../hooks/useNow";
import { PairingSteps } from "./PairingSteps";
import type { PairingCodeState } from "./usePairingCode";

interface PairingCodePanelProps {
  codeState: PairingCodeState;
  devices: readonly PairedDevice[];
  /** The device whose approval sheet is open. */
  pendingDevice: PairedDevice | undefined;
}

export function PairingCodePanel({ codeState, devices, pendingDevice }: PairingCodePanelProps) {
  const { t } = useTranslation("pairing");
  const { issuedCode, redeemedDeviceId, error, renewCode } = codeState;
  const isConnected = useIsConnected();
  const now = useNow(SECOND_MS);
  const remainingMs = issuedCode ? issuedCode.expiresAt - now : PAIRING_CODE_LIFETIME_MS;
  const device = devices.find(({ id }) => id === redeemedDeviceId);

  if (pendingDevice) {
    return (
      <EmptyState
        icon="laptop"
        title={t("code.pendingTitle")}
        message={t("code.pendingMessage", { label: pendingDevice.label })}
      />
    );
  }
  if (device?.state === "approved") {
    return (
      <EmptyState
        icon="check-bold"
        tone="success"
        title={t("code.pairedTitle")}
        message={t("code.pairedMessage", { label: device.label })}
      >
        <Button variant="secondary" label={t("code.pairAnother")} onPress={renewCode} />
      </EmptyState>
    );
  }
  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("code.offlineTitle")}
        message={t("code.offlineMessage")}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={renewCode} />;
  if (redeemedDeviceId !== null || remainingMs <= 0) {
    const reason = redeemedDeviceId === null ? "expired" : "used";
    return (
      <EmptyState
        icon={reason === "expired" ? "timer-sand-complete" : "qrcode"}
        title={t(`code.${reason}Title`)}
        message={t(`code.${reason}Message`, { minuteCount: PAIRING_CODE_LIFETIME_MINUTES })}
      >
        <Button icon="refresh" label={t("code.renew")} onPress={renewCode} />
      </EmptyState>
    );
  }
  return <PairingSteps code={issuedCode?.code} remainingMs={remainingMs} />;
}
