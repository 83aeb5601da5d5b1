import path from "node:path";
import type { BuildOptions } from "esbuild";

/** `common/` is bundled because it is unpublished; the externals are installed on deploy. */
export function createBundleOptions(outputFile: string): BuildOptions {
  return {
    entryPoints: [path.join(__dirname, "../src/index.ts")],
    outfile: outputFile,
    bundle: true,
    platform: "node",
    target: "node20",
    external: ["firebase-admin", "firebase-functions", "nodemailer"],
    logLevel: "warning",
  };
}
