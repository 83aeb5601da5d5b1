import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { dependencies } from "./package.json";

interface ManifestElement {
  $: { "android:name": string; "tools:node"?: string };
}

const output = execFileSync(
  "npx",
  ["--no", "--", "expo", "config", "--type", "introspect", "--json"],
  {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  },
);
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

function listNames(elements: ManifestElement[]): string[] {
  return elements.map((element) => element.$["android:name"]);
}

function listRemovedNames(elements: ManifestElement[]): string[] {
  return listNames(elements.filter((element) => element.$["tools:node"] === "remove"));
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(__dirname, "../node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

describe("on Android", () => {
  it("declares only the permissions that docs/phones.md explains", () => {
    const removed = listRemovedNames(manifest["uses-permission"]);
    const permissions = [...listNames(manifest["uses-permission"]), ...listLibraryPermissions()]
      .filter((permission) => !removed.includes(permission))
      .map((permission) => permission.replace("android.permission.", ""));

    expect([...new Set(permissions)].sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("removes the QR decoder's telemetry service", () => {
    expect(listRemovedNames(manifest.application[0].service)).toEqual([
      "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
    ]);
  });

  it("keeps account data out of cloud backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("raises the size limit of AsyncStorage", () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: "AsyncStorage_db_size_in_MB", value: "200" }),
    );
  });

  it("does not mirror the layout", () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
      _: "false",
    });
  });
});

describe("on iOS", () => {
  it("asks only for the camera, the microphone and the photo library", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("has no background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it("has push notifications as its only entitlement", () => {
    expect(Object.keys(ios.entitlements)).toEqual(["aps-environment"]);
  });

  it("requires TLS outside the local network", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
