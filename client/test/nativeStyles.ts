import { execFileSync } from "node:child_process";
import path from "node:path";
import { Platform } from "react-native";

/** The options of `metro.config.js`, and NativeWind's own for Tailwind's internal variables. */
export const CONVERTER_OPTIONS = { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] };

/** Returns the app's CSS for the platform under test, without vendor prefixes. */
export function compileTailwindCss(): string {
  return execFileSync(
    "npx",
    ["--no", "--", "tailwindcss", "--no-autoprefixer", "--input", "global.css"],
    {
      cwd: path.join(__dirname, ".."),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}
