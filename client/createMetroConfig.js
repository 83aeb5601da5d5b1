const { writeFileSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const DATA_ASSETS = {
  colleges: require("@quadmate/common/data/colleges.json"),
  holidays: require("date-holidays/data").data,
};

/** Metro compiles JSON into the bytecode. Under another extension it is bundled as an asset. */
function writeDataAssets() {
  for (const [name, data] of Object.entries(DATA_ASSETS)) {
    writeFileSync(path.join(__dirname, "assets", `${name}.txt`), JSON.stringify(data));
  }
}

module.exports = function createMetroConfig(projectDirectory) {
  writeDataAssets();
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push("txt");

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
