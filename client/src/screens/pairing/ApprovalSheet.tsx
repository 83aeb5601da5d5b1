import { PAIRING_LIFETIME_DAYS, type PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { showErrorToast } from "../../components/feedback/showToast";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { Sheet } from "../../components/sheets/Sheet";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../providers/ServicesProvider";

interface ApprovalSheetProps {
  device: PairedDevice;
  onClose: () => void;
}

/** Dismissing the sheet declines the request. */
export function ApprovalSheet({ device, onClose }: ApprovalSheetProps) {
  const { t } = useTranslation("pairing");
  const { backend } = useServices();
  const [approveDevice, isApproving] = useAsyncAction(async () => {
    await backend.callApi("approvePairing", { deviceId: device.id });
    onClose();
  });

  function declineDevice() {
    onClose();
    backend.callApi("revokePairing", { deviceId: device.id }).catch(showErrorToast);
  }

  return (
    <Sheet
      title={t("approval.title", { label: device.label })}
      message={t("approval.message")}
      onClose={declineDevice}
    >
      <ListCard>
        <ListRow
          icon="calendar-check-outline"
          title={t("approval.allowedTitle")}
          subtitle={t("approval.allowedMessage", { dayCount: PAIRING_LIFETIME_DAYS })}
        />
        <ListRow
          icon="lock-outline"
          title={t("approval.excludedTitle")}
          subtitle={t("approval.excludedMessage")}
        />
      </ListCard>
      <View className="gap-2 pt-1">
        <Button label={t("approval.approve")} isLoading={isApproving} onPress={approveDevice} />
        <Button variant="neutral" label={t("approval.decline")} onPress={declineDevice} />
      </View>
    </Sheet>
  );
}
