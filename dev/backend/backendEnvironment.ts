import { PROJECT_ID, type Ports } from "./ports";

export const SERVER_SETTINGS = {
  MAIL_FROM: "Quadmate <no-reply@quadmate.test>",
  OPERATOR_NAME: "Quadmate Development",
  OPERATOR_EMAIL: "privacy@quadmate.test",
};

export function getServerSecrets(ports: Ports) {
  return {
    HASH_KEY: "development-only-hash-key-0123456789",
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}?requireTLS=false`,
  };
}

/** Without these, Google's auth library probes a cloud metadata address. */
export function getMetadataEnvironment(ports: Ports) {
  return { METADATA_SERVER_DETECTION: "none", GCE_METADATA_HOST: `127.0.0.1:${ports.hub}` };
}

/** The environment of a process that loads server code against the emulators. */
export function getBackendEnvironment(ports: Ports): Record<string, string> {
  return {
    ...SERVER_SETTINGS,
    ...getServerSecrets(ports),
    ...getMetadataEnvironment(ports),
    GCLOUD_PROJECT: PROJECT_ID,
    GOOGLE_CLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  };
}
