import { readFileSync } from "node:fs";
import path from "node:path";
import type {
  LicenseCatalog,
  LicenseEntry,
} from "../../client/src/services/support/licenseCatalog";
import { ROOT_DIRECTORY } from "../backend/profiles";
import { extractMarkdownSection, splitParagraphs } from "./licenseText";
import { listRuntimePackages, readPackage } from "./listRuntimePackages";
import { readPackageNotice, readStandardText, type Notice } from "./readPackageNotice";

const APP_DIRECTORIES = ["client", "common"].map((name) => path.join(ROOT_DIRECTORY, name));

function readDataNotice(heading: string): string {
  const markdown = readFileSync(path.join(ROOT_DIRECTORY, "common/data/NOTICE.md"), "utf8");
  return extractMarkdownSection(markdown, heading);
}

function readPackageFile(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, "node_modules", filePath), "utf8");
}

function listDataNotices(): Notice[] {
  return [
    { name: "College directory", license: "MIT AND CC-BY-4.0", text: readDataNotice("Colleges") },
    {
      name: "Unicode CLDR",
      license: "Unicode-3.0",
      text: readDataNotice("Countries and currencies"),
    },
    {
      name: "Public holidays",
      license: "CC-BY-SA-4.0",
      text: readPackageFile("date-holidays/LICENSE"),
    },
  ];
}

function listFontNotices(): Notice[] {
  return [
    {
      name: "Bricolage Grotesque",
      license: "OFL-1.1",
      text: readPackageFile("@expo-google-fonts/bricolage-grotesque/LICENSE_FONT"),
    },
    {
      name: "Figtree",
      license: "OFL-1.1",
      text: readPackageFile("@expo-google-fonts/figtree/LICENSE_FONT"),
    },
    // The icon package's own licence file covers its code and omits the font.
    {
      name: "Material Design Icons",
      license: "Apache-2.0",
      text: `By Pictogrammers and Google\n\n${readStandardText("Apache-2.0")}`,
    },
  ];
}

function listLibraryNotices(): Notice[] {
  const getSortKey = ({ name }: Notice) => name.replace("@", "");
  // The only package of the server that reaches users: the companion page scans with it.
  const scannerPackage = readPackage(path.join(ROOT_DIRECTORY, "node_modules/jsqr"));
  return [...listRuntimePackages(APP_DIRECTORIES), scannerPackage]
    .map(readPackageNotice)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), "en"));
}

export function buildLicenseCatalog(): LicenseCatalog {
  const paragraphs: string[] = [];

  function internParagraph(paragraph: string): number {
    if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
    return paragraphs.indexOf(paragraph);
  }

  function toEntry({ name, license, text }: Notice): LicenseEntry {
    return { name, license, paragraphIndexes: splitParagraphs(text).map(internParagraph) };
  }

  return {
    data: listDataNotices().map(toEntry),
    fonts: listFontNotices().map(toEntry),
    libraries: listLibraryNotices().map(toEntry),
    paragraphs,
  };
}
