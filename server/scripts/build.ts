import path from "node:path";
import { buildSync } from "esbuild";
import { createBundleOptions } from "./bundleOptions";

buildSync(createBundleOptions(path.join(__dirname, "../dist/index.js")));
