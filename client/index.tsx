import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { createPlatformServices } from "./src/platform/createPlatformServices";
import { createSecurePersistence } from "./src/platform/createSecurePersistence";
import { readBackendSettings } from "./src/platform/readBackendSettings";
import { createBackend } from "./src/services/backend/createBackend";

const backend = createBackend({ ...readBackendSettings(), persistence: createSecurePersistence() });
const services = createPlatformServices(backend);

registerRootComponent(() => <App services={services} />);
