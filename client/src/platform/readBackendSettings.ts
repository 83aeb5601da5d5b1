import type { BackendConfig } from "../services/backend/createBackend";

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`environment variable ${name} is not set; see client/.env.example`);
  }
  return value;
}

/** Expo inlines only `process.env.EXPO_PUBLIC_*` expressions that are written out in full. */
export function readBackendSettings(): Omit<BackendConfig, "persistence"> {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  const functionsUrl = process.env.EXPO_PUBLIC_FUNCTIONS_URL;

  return {
    firebaseOptions: {
      apiKey: requireSetting("EXPO_PUBLIC_FIREBASE_API_KEY", apiKey),
      projectId: requireSetting("EXPO_PUBLIC_FIREBASE_PROJECT_ID", projectId),
      appId: requireSetting("EXPO_PUBLIC_FIREBASE_APP_ID", appId),
    },
    functionsUrl: requireSetting("EXPO_PUBLIC_FUNCTIONS_URL", functionsUrl).replace(/\/$/, ""),
  };
}
