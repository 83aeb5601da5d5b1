import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { colorScheme } from "nativewind";
import { BackHandler } from "react-native";
import type { CoreServices } from "../interfaces/CoreServices";
import type { Backend } from "../services/backend/createBackend";
import { reconnectWhenOnline } from "../services/backend/reconnectWhenOnline";
import { createDeviceState } from "./createDeviceState";
import { loadCollegeAsset, loadHolidayAsset } from "./dataAssets";
import { DateTimeDialog } from "./DateTimeDialog";
import { generateId } from "./generateId";
import { reloadOnTimeZoneChange } from "./reloadOnTimeZoneChange";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

export function createCoreServices(backend: Backend): CoreServices {
  const deviceState = createDeviceState();
  reconnectWhenOnline(backend.firestore, deviceState);
  reloadOnTimeZoneChange();
  return {
    backend,
    keyValueStorage: AsyncStorage,
    deviceState,
    generateId,
    loadColleges: loadCollegeAsset,
    loadHolidayRules: loadHolidayAsset,
    applyColorScheme: (preference) => colorScheme.set(preference),
    backHandler: BackHandler,
    useIsScreenReaderEnabled,
    DateTimeDialog,
    SheetTextInput: BottomSheetTextInput,
  };
}
