const path = require("node:path");
const tokens = require("@quadmate/common/theme/tokens.json");

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(colors) {
  return mapEntries(colors, ([name, color]) => [`--color-${name}`, color]);
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  corePlugins: { preflight: false },
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      black: "#000000",
      white: "#FFFFFF",
      ...mapEntries(tokens.light, ([name]) => [name, `var(--color-${name})`]),
    },
    extend: { borderRadius: { hero: "24px", card: "20px", control: "16px" } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createColorVariables(tokens.light),
        ".dark:root": createColorVariables(tokens.dark),
      }),
  ],
};
