import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import INDEX_CONFIGURATION from "../../firestore.indexes.json";
import { hasIndex } from "./hasIndex";
import { QUERY_SHAPES_BY_FILE_NAME } from "./queryShapes";

const CLAUSE_PATTERN = /\b(?:where|orderBy)\(\s*"([\w.]+)"(?:,\s*"([^"]+)")?/g;

function listSourcePaths(directory: string): string[] {
  const root = path.join(__dirname, "../../..", directory);
  return readdirSync(root, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => path.join(root, filePath));
}

function findUnlistedClauses(filePath: string): string[] {
  const fileName = path.parse(filePath).name;
  const queryShapes = QUERY_SHAPES_BY_FILE_NAME[fileName] ?? [];
  const listedClauses = queryShapes.flatMap((shape) => shape.split(/[:,] /));
  return [...readFileSync(filePath, "utf8").matchAll(CLAUSE_PATTERN)]
    .map(([, fieldPath, operator = "asc"]) => `${fieldPath} ${operator}`)
    .filter((clause) => !listedClauses.includes(clause))
    .map((clause) => `${fileName}: ${clause}`);
}

it("lists every where and orderBy of the source in queryShapes.ts", () => {
  const sourcePaths = ["client/src", "server/src"].flatMap(listSourcePaths);

  expect(sourcePaths.flatMap(findUnlistedClauses)).toEqual([]);
});

it("has an index for every query", () => {
  const queryShapes = Object.values(QUERY_SHAPES_BY_FILE_NAME).flat();

  expect(queryShapes.filter((shape) => !hasIndex(INDEX_CONFIGURATION, shape))).toEqual([]);
});

it.each([
  ["a compound query", "users: role ==, createdAt desc"],
  ["the opposite direction", "posts: scope ==, kind ==, createdAt asc"],
  ["a collection group", "**/blocks: blockedId =="],
  ["an exempt field", "messages: body =="],
  ["a field of an exempt map", "conversations: lastMessage.kind =="],
])("finds the index missing for %s", (_description, queryShape) => {
  expect(hasIndex(INDEX_CONFIGURATION, queryShape)).toBe(false);
});
