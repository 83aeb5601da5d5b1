import { readBackendSettings } from "./readBackendSettings";

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-settings",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
  EXPO_PUBLIC_FUNCTIONS_URL: "https://functions.quadmate.test/",
};

beforeEach(() => {
  Object.assign(process.env, SETTINGS);
});

it("reads the Firebase options", () => {
  const expected = { apiKey: "api-key", projectId: "demo-settings", appId: "app-id" };

  expect(readBackendSettings().firebaseOptions).toEqual(expected);
});

it("removes a trailing slash from functionsUrl", () => {
  expect(readBackendSettings().functionsUrl).toBe("https://functions.quadmate.test");
});

it.each(Object.keys(SETTINGS))("names %s when it is empty", (name) => {
  process.env[name] = "";

  expect(readBackendSettings).toThrow(name);
});
