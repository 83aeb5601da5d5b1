import type { CrashRecord } from "@quadmate/common/support/crashRecord";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { showErrorToast } from "../../components/feedback/showToast";
import { useServices } from "../../providers/ServicesProvider";
import { eraseCrashRecords, listCrashRecords } from "../../services/support/crashLog";

/** `crashRecords` is undefined while loading, and is read again when the screen regains focus. */
export function useCrashRecords() {
  const { keyValueStorage } = useServices();
  const [crashRecords, setCrashRecords] = useState<CrashRecord[]>();

  useFocusEffect(
    useCallback(() => {
      listCrashRecords(keyValueStorage).then(setCrashRecords, showErrorToast);
    }, [keyValueStorage]),
  );

  async function eraseRecords() {
    await eraseCrashRecords(keyValueStorage);
    setCrashRecords([]);
  }

  return { crashRecords, eraseRecords };
}
