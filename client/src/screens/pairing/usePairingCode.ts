import { PAIRING_CODE_LIFETIME_MS, type PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import { useState } from "react";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useRequest } from "../../hooks/useRequest";
import { useLocale } from "../../providers/LocaleProvider";
import { useServices } from "../../providers/ServicesProvider";

/** Requests a code, and detects its use by the device that then appears among `devices`. */
export function usePairingCode(devices: readonly PairedDevice[]) {
  const { backend } = useServices();
  const { languageTag, timeZone, firstWeekday, uses24HourClock = null } = useLocale();
  const isConnected = useIsConnected();
  const [renewalCount, setRenewalCount] = useState(0);
  const [redeemedDeviceId, setRedeemedDeviceId] = useState<string | null>(null);

  const needsCode = isConnected && redeemedDeviceId === null;
  const { data: issuedCode, error } = useRequest(
    needsCode ? String(renewalCount) : null,
    async () => {
      // Measured on the phone's clock, which may differ from the server's.
      const expiresAt = Date.now() + PAIRING_CODE_LIFETIME_MS;
      const settings = { languageTag, timeZone, firstWeekday, uses24HourClock };
      return { ...(await backend.callApi("createPairingCode", settings)), expiresAt };
    },
  );

  if (issuedCode && devices.some(({ id }) => id === issuedCode.deviceId)) {
    setRedeemedDeviceId(issuedCode.deviceId);
  }

  function renewCode() {
    setRedeemedDeviceId(null);
    setRenewalCount((count) => count + 1);
  }

  return { issuedCode, redeemedDeviceId, error, renewCode };
}

export type PairingCodeState = ReturnType<typeof usePairingCode>;
