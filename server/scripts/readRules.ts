import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const RULES_DIRECTORY = path.join(__dirname, "../rules");

/** Joins the per-area rule files into one rules source. */
export function readRules(): string {
  const sections = readdirSync(RULES_DIRECTORY).map((fileName) =>
    readFileSync(path.join(RULES_DIRECTORY, fileName), "utf8").replace(/^(?=.)/gm, "    "),
  );
  return `rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${sections.join("\n")}  }
}
`;
}
