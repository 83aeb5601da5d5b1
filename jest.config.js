const swcTransform = {
  "\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }],
};

const nodeProject = {
  testEnvironment: "node",
  transform: swcTransform,
  transformIgnorePatterns: ["/node_modules/(?!uuid/)"],
  modulePathIgnorePatterns: ["<rootDir>/dev/.state"],
};

const NATIVE_SOURCE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "nativewind",
  "uuid",
  "firebase",
  "@firebase",
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    rootDir: "client",
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/platform/**/*.test.ts"],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", createBabelOptions(platform)],
      "\\.mjs$": ["babel-jest", createBabelOptions(platform)],
    },
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_SOURCE_PACKAGES.join("|")})`],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/emptyModule.js" },
    setupFilesAfterEnv: ["<rootDir>/test/setupNativeMocks.js"],
  };
}

function createBabelOptions(platform) {
  return {
    configFile: require.resolve("./client/babel.config.js"),
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "metro", platform },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: "logic",
      testMatch: ["<rootDir>/{common,client,server,dev}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/src/platform/", "\\.emulator\\.test\\.ts$"],
    },
    {
      ...nodeProject,
      displayName: "emulator",
      testMatch: ["<rootDir>/**/*.emulator.test.ts"],
      setupFiles: ["<rootDir>/dev/backend/applyTestEnvironment.ts"],
      setupFilesAfterEnv: ["<rootDir>/server/test/closeConnections.ts"],
    },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
