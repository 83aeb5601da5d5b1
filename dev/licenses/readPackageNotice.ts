import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../backend/profiles";
import type { InstalledPackage } from "./listRuntimePackages";

export interface Notice {
  name: string;
  license: string;
  text: string;
}

export function readStandardText(license: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, "dev/licenses/texts", `${license}.txt`), "utf8");
}

/** A package that ships no licence file gets the standard text of the licence that it declares. */
export function readPackageNotice({ name, license, author, directory }: InstalledPackage): Notice {
  if (!license) throw new Error(`package ${name} declares no license`);

  const fileTexts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice|copying)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"));
  const attribution = author ? `By ${author.replace(/ *[<(].*/, "")}` : "";
  const texts = fileTexts.length > 0 ? fileTexts : [attribution, readStandardText(license)];
  return { name, license: license.replace(/^\((.*)\)$/, "$1"), text: texts.join("\n\n") };
}
