import { readdirSync } from "node:fs";
import path from "node:path";
import type { BuildOptions } from "esbuild";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");

/** These are installed on deploy. Every other package, and `common/`, is bundled. */
export const EXTERNAL_PACKAGE_NAMES = ["firebase-admin", "firebase-functions", "nodemailer"];

const FONT_MODULES = [
  "@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf",
  "@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf",
  "@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf",
];

/** Lists the stylesheets and browser scripts in every `assets` directory under `src`. */
function listPageAssets(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => path.basename(path.dirname(filePath)) === "assets")
    .map((filePath) => path.join(SOURCE_DIRECTORY, filePath));
}

/** The files that pages load are written to `assets/`, beside `outputFile`. */
export function createBundleOptions(outputFile: string): BuildOptions {
  return {
    entryPoints: [
      { in: path.join(SOURCE_DIRECTORY, "index.ts"), out: path.parse(outputFile).name },
      ...[...FONT_MODULES, ...listPageAssets()].map((source) => ({
        in: source,
        out: `assets/${path.parse(source).name}`,
      })),
    ],
    outdir: path.dirname(outputFile),
    bundle: true,
    platform: "node",
    target: "node20",
    loader: { ".ttf": "copy" },
    external: [...EXTERNAL_PACKAGE_NAMES, "?asset=*"],
    logLevel: "warning",
  };
}
