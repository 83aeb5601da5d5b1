// Writes server/dist, the directory that `firebase deploy` uploads.
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";
import { createBundleOptions, EXTERNAL_PACKAGE_NAMES } from "./bundleOptions";
import { createDeploymentPackage, readWorkspaceLockEntries } from "./deploymentPackage";

const OUTPUT_DIRECTORY = path.join(__dirname, "../dist");

function writeJson(fileName: string, value: object): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(value, null, 2));
}

const lockEntries = readWorkspaceLockEntries();
const { manifest, lockfile } = createDeploymentPackage(lockEntries, EXTERNAL_PACKAGE_NAMES);

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync(createBundleOptions(path.join(OUTPUT_DIRECTORY, manifest.main)));
writeJson("package.json", manifest);
writeJson("package-lock.json", lockfile);
