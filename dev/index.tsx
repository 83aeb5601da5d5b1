import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { App } from "../client/src/App";
import type { AppServices } from "../client/src/interfaces/AppServices";
import { createPlatformServices } from "../client/src/platform/createPlatformServices";
import { createSecurePersistence } from "../client/src/platform/createSecurePersistence";
import { createEmulatorBackend } from "./backend/createEmulatorBackend";
import { DEV_BASE_PORT, getPorts } from "./backend/ports";
import { createPreviewServices } from "./preview/createPreviewServices";

/** The emulators run on the machine that serves the bundle. */
function createPhoneServices(): AppServices {
  const bundlerAddress = Constants.expoConfig?.hostUri;
  if (!bundlerAddress) throw new Error("expoConfig.hostUri is not set; start with npm run dev");
  return createPlatformServices(
    createEmulatorBackend({
      host: new URL(`http://${bundlerAddress}`).hostname,
      ports: getPorts(DEV_BASE_PORT),
      persistence: createSecurePersistence(),
    }),
  );
}

const services = Platform.OS === "web" ? createPreviewServices() : createPhoneServices();

registerRootComponent(() => <App services={services} />);
