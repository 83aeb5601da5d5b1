import { importColleges } from "@quadmate/common/colleges/importColleges";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { createStore } from "zustand/vanilla";
import type { CoreServices, DeviceState } from "../../client/src/interfaces/CoreServices";
import { generateId } from "../../client/src/platform/generateId";
import type { Backend } from "../../client/src/services/backend/createBackend";
import { createEmulatorBackend } from "../backend/createEmulatorBackend";
import { DEV_BASE_PORT, getPorts } from "../backend/ports";
import { importHolidayRules } from "../fixtures/importHolidayRules";
import { getTestEmail, TEST_PASSWORD } from "../fixtures/testLogins";
import { PreviewDateTimeDialog } from "./PreviewDateTimeDialog";
import { PreviewSheetTextInput } from "./PreviewSheetTextInput";

/** `?basePort=` selects the backend, and `?login=` signs a test user in once. */
function createPreviewBackend(): Backend {
  const url = new URL(location.href);
  const backend = createEmulatorBackend({
    host: url.hostname,
    ports: getPorts(Number(url.searchParams.get("basePort") ?? DEV_BASE_PORT)),
    persistence: browserLocalPersistence,
  });

  const userId = url.searchParams.get("login");
  if (userId) {
    void signInWithEmailAndPassword(backend.auth, getTestEmail(userId), TEST_PASSWORD);
    url.searchParams.delete("login");
    history.replaceState(null, "", url);
  }
  return backend;
}

function createPreviewDeviceState() {
  const deviceState = createStore<DeviceState>(() => ({
    isOnline: navigator.onLine,
    isForeground: true,
  }));
  addEventListener("online", () => deviceState.setState({ isOnline: true }));
  addEventListener("offline", () => deviceState.setState({ isOnline: false }));
  return deviceState;
}

export function createPreviewCoreServices(): CoreServices {
  return {
    backend: createPreviewBackend(),
    keyValueStorage: AsyncStorage,
    deviceState: createPreviewDeviceState(),
    generateId,
    backHandler: { addEventListener: () => ({ remove: () => undefined }) },
    loadColleges: importColleges,
    loadHolidayRules: importHolidayRules,
    // react-native-web always reports a screen reader.
    useIsScreenReaderEnabled: () => false,
    applyColorScheme: (_preference, resolvedScheme) =>
      document.documentElement.classList.toggle("dark", resolvedScheme === "dark"),
    DateTimeDialog: PreviewDateTimeDialog,
    SheetTextInput: PreviewSheetTextInput,
  };
}
