import { PREVIEW_DIRECTORY } from "../backend/profiles";
import { runExpo } from "./runExpo";
import { runScript } from "./runScript";

runScript(() =>
  runExpo("dev", ["export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_DIRECTORY]),
);
