// Import this module before any server module, which connects when it is loaded.
import { getBackendEnvironment } from "./backendEnvironment";
import { TEST_PROFILE } from "./profiles";

Object.assign(process.env, getBackendEnvironment(TEST_PROFILE.ports));
