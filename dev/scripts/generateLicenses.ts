// Writes the app's licence list from the installed packages. Run it after a dependency changes.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../backend/profiles";
import { buildLicenseCatalog } from "../licenses/buildLicenseCatalog";

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "common/data/licenses.json");

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildLicenseCatalog())}\n`);
