import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../providers/SessionProvider";
import { createPairedDevicesQuery } from "../../services/pairing/pairedDevices";
import { ApprovalSheet } from "./ApprovalSheet";
import { PairedDeviceList } from "./PairedDeviceList";
import { PairingCodePanel } from "./PairingCodePanel";
import { usePairingCode } from "./usePairingCode";

export function PairComputerScreen() {
  const { t } = useTranslation("pairing");
  const now = useNow();
  const queryResult = useLiveQuery(createPairedDevicesQuery(useSession()), useIsFocused());
  const devices = queryResult.data ?? [];
  const codeState = usePairingCode(devices);
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);

  // The request for this screen's own code is shown even if the phone's clock runs ahead.
  const pendingDevice = devices
    .filter(({ id, state }) => state === "pending" && !answeredIds.includes(id))
    .find(({ id, expiresAt }) => id === codeState.redeemedDeviceId || expiresAt > now);

  return (
    <Screen title={t("title")}>
      <ScrollContent>
        <PairingCodePanel codeState={codeState} devices={devices} pendingDevice={pendingDevice} />
        <PairedDeviceList queryResult={queryResult} now={now} />
      </ScrollContent>
      {pendingDevice && (
        <ApprovalSheet
          key={pendingDevice.id}
          device={pendingDevice}
          onClose={() => setAnsweredIds((ids) => [...ids, pendingDevice.id])}
        />
      )}
    </Screen>
  );
}
