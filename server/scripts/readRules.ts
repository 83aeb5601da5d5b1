import { readFileSync } from "node:fs";
import path from "node:path";

export function readRules(): string {
  return readFileSync(path.join(__dirname, "../firestore.rules"), "utf8");
}
