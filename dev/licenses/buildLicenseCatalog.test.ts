import catalog from "@quadmate/common/data/licenses.json";
import clientManifest from "../../client/package.json";
import { getLicense } from "../../client/src/services/support/licenseCatalog";
import commonManifest from "../../common/package.json";
import { buildLicenseCatalog } from "./buildLicenseCatalog";

const libraryNames = catalog.libraries.map(({ name }) => name);

function getText(name: string): string {
  return getLicense(catalog, name).paragraphs.join("\n");
}

describe("licenses.json", () => {
  it("equals the current output of dev/scripts/generateLicenses.ts", () => {
    expect(catalog).toEqual(buildLicenseCatalog());
  });

  it("covers every dependency of client and common", () => {
    const dependencies = { ...clientManifest.dependencies, ...commonManifest.dependencies };

    const missingNames = Object.keys(dependencies).filter((name) => !libraryNames.includes(name));

    expect(missingNames).toEqual([commonManifest.name]);
  });

  it("includes transitive dependencies", () => {
    expect(libraryNames).toContain("@firebase/firestore");
  });

  it("has a text for every library", () => {
    expect(libraryNames.filter((name) => getText(name).length < 300)).toEqual([]);
  });

  it.each([
    ["College directory", "Copyright (c) 2014-2025 Hipo"],
    ["College directory", "GeoNames (https://www.geonames.org)"],
    ["Public holidays", "CC BY-SA 4.0"],
    ["Unicode CLDR", "Copyright (c) Unicode, Inc."],
    ["Figtree", "SIL OPEN FONT LICENSE"],
    ["Bricolage Grotesque", "SIL OPEN FONT LICENSE"],
  ])("gives %s the notice %s", (name, expectedText) => {
    expect(getText(name)).toContain(expectedText);
  });

  it("contains no registry address or installation path", () => {
    expect(JSON.stringify(catalog)).not.toMatch(/registry\.|\.tgz|\/node_modules\//);
  });
});
