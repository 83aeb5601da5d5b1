import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import * as firestoreLite from "firebase/firestore/lite";
import { createBackend, type Backend } from "../../client/src/services/backend/createBackend";
import { getFunctionsUrl, PROJECT_ID, type Ports } from "./ports";

interface EmulatorConnection {
  host: string;
  ports: Ports;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorBackend({ host, ports, ...config }: EmulatorConnection): Backend {
  const backend = createBackend({
    ...config,
    firebaseOptions: { projectId: PROJECT_ID, apiKey: "emulator-api-key" },
    functionsUrl: getFunctionsUrl(host, ports),
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  const liteFirestore = firestoreLite.getFirestore(backend.firestore.app);
  firestoreLite.connectFirestoreEmulator(liteFirestore, host, ports.firestore);
  return backend;
}
