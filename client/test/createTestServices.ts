import { randomUUID } from "node:crypto";
import { ApiError } from "@quadmate/common/api/ApiError";
import { importColleges } from "@quadmate/common/colleges/importColleges";
import { inMemoryPersistence } from "firebase/auth";
import { createStore } from "zustand/vanilla";
import { createEmulatorBackend } from "../../dev/backend/createEmulatorBackend";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { FakePushService } from "../../dev/fakes/FakePushService";
import { MemoryStorage } from "../../dev/fakes/MemoryStorage";
import { importHolidayRules } from "../../dev/fixtures/importHolidayRules";
import type { AppServices } from "../src/interfaces/AppServices";
import type { DeviceState } from "../src/interfaces/CoreServices";
import { createPlatformServices } from "../src/platform/createPlatformServices";

/** The platform's services over mocked native modules. Spy on `backend.callApi` to answer calls. */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  const backend = createEmulatorBackend({
    host: "127.0.0.1",
    ports: TEST_PROFILE.ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  backend.callApi = (operation) =>
    Promise.reject(new ApiError("unreachable", `operation ${operation} is not mocked`));

  return {
    ...createPlatformServices(backend),
    keyValueStorage: new MemoryStorage(),
    deviceState: createStore<DeviceState>(() => ({ isOnline: false, isForeground: true })),
    pushService: new FakePushService(),
    loadColleges: importColleges,
    loadHolidayRules: importHolidayRules,
    generateId: randomUUID,
    applyColorScheme: () => undefined,
    ...overrides,
  };
}
