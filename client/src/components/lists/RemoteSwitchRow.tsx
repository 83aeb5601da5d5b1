import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsConnected } from "../../hooks/useIsConnected";
import { showToast } from "../feedback/showToast";
import type { ListRowProps } from "./ListRow";
import { SwitchRow } from "./SelectionRows";

interface RemoteSwitchRowProps extends ListRowProps {
  isChecked: boolean;
  saveValue: (isChecked: boolean) => Promise<void>;
}

/**
 * A switch whose value takes effect only on the server. Offline it refuses to move, because it
 * would claim a privacy setting that is not in force.
 */
export function RemoteSwitchRow({ isChecked, saveValue, ...rowProps }: RemoteSwitchRowProps) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const [requestedValue, setRequestedValue] = useState(isChecked);
  const [runSave, isSaving] = useAsyncAction((value: boolean) => {
    setRequestedValue(value);
    return saveValue(value);
  });

  function showOfflineToast() {
    showToast({ message: t("errors.unreachable"), icon: "cloud-off-outline" });
  }

  return (
    <SwitchRow
      {...rowProps}
      isChecked={isSaving ? requestedValue : isChecked}
      onChange={isConnected ? runSave : showOfflineToast}
    />
  );
}
