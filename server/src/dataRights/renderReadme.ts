import { EXPORT_LIFETIME_DAYS, MAX_ARCHIVE_MEDIA_MB } from "@quadmate/common/dataRights/exportJob";
import type { ExportFile } from "./sources/userDataSource";

const FILE_NAME_COLUMN_WIDTH = 26;

export function renderReadme(files: readonly ExportFile[], now: number): string {
  const fileLines = files.map(
    ({ name, description }) => `${name}.json`.padEnd(FILE_NAME_COLUMN_WIDTH) + description,
  );
  return `Your Quadmate data
Copied on ${new Date(now).toUTCString()}

Each file is a list in JSON, which any text editor opens.

${fileLines.sort().join("\n")}

Good to know
- Times that end in Z are in UTC. Class times and plain dates are as you entered them.
- Amounts are in the smallest unit of their currency: 1250 in EUR is 12.50 euros.
- The media folder holds your photos, GIFs and voice notes, up to the newest ${MAX_ARCHIVE_MEDIA_MB} MB.
  media.json links to all of them, and each link ends with the name of its file.
- Links work for ${EXPORT_LIFETIME_DAYS} days. They end sooner if you delete the original, prepare a new copy or
  delete your account, and a story's link ends with the story. Anyone who has a link can open it.
- View-once photos and what other people wrote are not included.
`;
}
