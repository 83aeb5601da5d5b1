import tokens from "@quadmate/common/theme/tokens.json";

function createSchemeCss(scheme: "light" | "dark"): string {
  const variables = Object.entries(tokens[scheme]).map(([name, color]) => `--${name}:${color}`);
  const subjectRules = tokens.subjectColors[scheme].map(
    ({ soft, strong }, colorIndex) => `.subject-${colorIndex}{--soft:${soft};--strong:${strong}}`,
  );
  return `:root{color-scheme:${scheme};${variables.join(";")}}${subjectRules.join("")}`;
}

/** The app's colour tokens as CSS variables, which follow the system's colour scheme. */
export const THEME_CSS = `${createSchemeCss("light")}@media (prefers-color-scheme:dark){${createSchemeCss("dark")}}`;
