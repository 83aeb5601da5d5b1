import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import serverManifest from "../../server/package.json";
import { createBundleOptions } from "../../server/scripts/bundleOptions";
import { readRules } from "../../server/scripts/readRules";
import { getServerSecrets, SERVER_SETTINGS, getMetadataEnvironment } from "./backendEnvironment";
import type { BackendProfile } from "./profiles";

function createFirebaseConfig({ listenHost: host, ports }: BackendProfile) {
  return {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions", runtime: "nodejs22" },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: "127.0.0.1", port: ports.hub },
      logging: { host: "127.0.0.1", port: ports.logging },
      eventarc: { host: "127.0.0.1", port: ports.eventarc },
      tasks: { host: "127.0.0.1", port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join("");
}

export function getBundlePath(profile: BackendProfile): string {
  return path.join(profile.runDirectory, "functions", serverManifest.main);
}

/** Generates a Firebase project directory, so that no development value is written to server/. */
export async function prepareRunDirectory(profile: BackendProfile): Promise<void> {
  const { ports, runDirectory } = profile;
  const files = {
    "firebase.json": JSON.stringify(createFirebaseConfig(profile), null, 2),
    "firestore.rules": readRules(),
    "functions/package.json": JSON.stringify(serverManifest, null, 2),
    "functions/.env": formatDotenv({ ...SERVER_SETTINGS, ...getMetadataEnvironment(ports) }),
    "functions/.secret.local": formatDotenv(getServerSecrets(ports)),
  };
  mkdirSync(path.join(runDirectory, "functions"), { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(runDirectory, fileName), content);
  }
  await build(createBundleOptions(getBundlePath(profile)));
}
