const { copyFileSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Metro compiles `.json` files into the bytecode. Under another extension the file is an asset. */
function copyCollegeAsset() {
  copyFileSync(
    require.resolve("@quadmate/common/data/colleges.json"),
    path.join(__dirname, "assets/colleges.txt"),
  );
}

module.exports = function createMetroConfig(projectDirectory) {
  copyCollegeAsset();
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push("txt");

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
