import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { readRules } from "../../scripts/readRules";
import { EXEMPT_COLLECTIONS, USER_DATA_SOURCES } from "./userDataSources";

const SOURCE_DIRECTORY = path.join(__dirname, "..");
/** Captures the path in `collection("…")`, `collectionGroup("…")`, `firestore.doc("…")` and triggers. */
const CODE_PATH_PATTERN =
  /(?:\.collection(?:Group)?\(|firestore\.doc\(|document:)\s*["`](.+?)["`]/g;
const RULES_PATH_PATTERN = /match \/(?!databases)(\S+)/g;

function readServerCode(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".ts") && !fileName.endsWith(".test.ts"))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .join("\n");
}

/** The segments of a path alternate between collection names and document ids. */
function findCollectionNames(text: string, pathPattern: RegExp): string[] {
  return [...text.matchAll(pathPattern)].flatMap(([, documentPath = ""]) =>
    documentPath.split("/").filter((_segment, index) => index % 2 === 0),
  );
}

it("lists or exempts, exactly once, every collection in the server code and the rules", () => {
  const usedNames = new Set([
    ...findCollectionNames(readServerCode(), CODE_PATH_PATTERN),
    ...findCollectionNames(readRules(), RULES_PATH_PATTERN),
  ]);
  const listedNames = [
    ...USER_DATA_SOURCES.flatMap((source) => source.collectionNames),
    ...Object.keys(EXEMPT_COLLECTIONS),
  ];

  expect(listedNames.sort()).toEqual([...usedNames].sort());
});

it("gives every export file its own name", () => {
  const names = USER_DATA_SOURCES.flatMap((source) => source.exportFiles).map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
});
