const js = require("@eslint/js");
const { defineConfig } = require("eslint/config");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const TEST_SUPPORT_FILES = ["**/test/**"];

const DEV = { regex: "^((\\.\\./)+|@quadmate/)dev/", message: "Production code excludes dev/." };
const SERVER = { regex: "^((\\.\\./)+|@quadmate/)server/", message: "Share code through common/." };
const CLIENT = { regex: "^((\\.\\./)+|@quadmate/)client/", message: "Share code through common/." };
const FIREBASE = { regex: "^@?firebase", message: "Access Firebase through services/." };
const REACT = { regex: "^react(-native)?$", message: "This layer does not depend on React." };
const VIEW_LAYERS = {
  regex: "/(screens|components|hooks|providers|routes)/",
  message: "Imports go from screens to hooks to services.",
};
const SCREENS = { regex: "/screens/", message: "Only routes import screens." };
const NODE = { regex: "^node:", message: "common/ performs no I/O." };
const DATE_FNS = {
  name: "date-fns",
  message: "Metro bundles all of it. Import date-fns/<function>.",
};
const FLASH_LIST = {
  name: "@shopify/flash-list",
  importNames: ["FlashList"],
  message: "Use VirtualList, which survives shrinking data.",
};

function restrictImports(files, patterns, paths = [DATE_FNS]) {
  return {
    files,
    ignores: [...TEST_FILES, ...TEST_SUPPORT_FILES],
    rules: { "no-restricted-imports": ["error", { paths, patterns }] },
  };
}

const HERMES_MESSAGE = "Hermes does not provide this API on every platform.";
const MISSING_HERMES_APIS = [
  ...[
    "RelativeTimeFormat",
    "DisplayNames",
    "ListFormat",
    "Segmenter",
    "Locale",
    "DurationFormat",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "AbortSignal", property: "timeout" },
  { object: "crypto" },
  { property: "formatToParts" },
  { property: "formatRange" },
  { property: "toSorted" },
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

module.exports = defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "dev/.state/", "test-results/", "screenshots/"] },
  js.configs.recommended,
  { files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommendedTypeChecked, typescript.configs.strict],
    languageOptions: { parserOptions: { project: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.disableTypeChecked] },
  {
    files: ["{client,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["{client,common}/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...MISSING_HERMES_APIS],
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "localStorage",
        "sessionStorage",
        "location",
        "navigator",
        "Buffer",
        "FinalizationRegistry",
        "WebAssembly",
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name=/^(signDisplay|notation)$/]", message: HERMES_MESSAGE },
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        { selector: "Literal[value=/^(long|short)(Offset|Generic)$/]", message: HERMES_MESSAGE },
        {
          selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
          message: "Expo's TextDecoder decodes only UTF-8.",
        },
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops a style function on a phone. Use an active: class.",
        },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: "On a phone, a string renders only inside Text.",
        },
        {
          selector: "Literal[value=/^https?:..\\w/], TemplateElement[value.raw=/^https?:..\\w/]",
          message: "The app contacts only its backend, whose address is a setting.",
        },
      ],
    },
  },
  restrictImports(["common/**"], [DEV, SERVER, CLIENT, FIREBASE, REACT, NODE]),
  restrictImports(["server/**"], [DEV, CLIENT]),
  restrictImports(["client/**"], [DEV, SERVER]),
  restrictImports(
    ["client/src/{screens,routes}/**"],
    [DEV, SERVER, FIREBASE],
    [DATE_FNS, FLASH_LIST],
  ),
  restrictImports(["client/src/{components,hooks,providers}/**"], [DEV, SERVER, FIREBASE, SCREENS]),
  restrictImports(["client/src/services/**"], [DEV, SERVER, REACT, VIEW_LAYERS]),
);
