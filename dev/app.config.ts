import type { ExpoConfig } from "expo/config";
import { getConfig } from "expo/config";

const clientConfig = getConfig("../client", { skipPlugins: true }).exp;

const config: ExpoConfig = {
  ...clientConfig,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};

export default config;
