const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** Removes the service through which ML Kit, Android's QR decoder, uploads usage data to Google. */
module.exports = function withoutScannerTelemetry(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { "android:name": SERVICE_NAME, "tools:node": "remove" } },
    ];
    return config;
  });
};
