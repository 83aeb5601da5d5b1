import { MAX_ARCHIVE_MEDIA_MB } from "@quadmate/common/dataRights/exportJob";
import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import type { User } from "@quadmate/common/users/user";
import { listOwnerMedia } from "../media/mediaFiles";
import { readMediaEntries } from "./archiveMedia";
import { createZip } from "./createZip";
import type { StoredExportJob } from "./exportJobs";
import { formatExportLink } from "./exportLinks";
import { formatRecords } from "./formatRecords";
import { renderReadme } from "./renderReadme";
import { USER_DATA_SOURCES } from "./userDataSources";

/** Returns a ZIP with a README, one JSON file for each kind of record, and the user's uploads. */
export async function buildArchive(
  user: User,
  { id: jobId, functionsUrl }: Pick<StoredExportJob, "id" | "functionsUrl">,
  now: number,
): Promise<Buffer> {
  const mediaFiles = await listOwnerMedia(user.id, now);
  const mediaLinks = new Map<string, string>();
  for (const { id } of mediaFiles) {
    const resource = toMediaUrl(id);
    mediaLinks.set(resource, `${functionsUrl}/${formatExportLink({ jobId, resource })}`);
  }

  const files = USER_DATA_SOURCES.flatMap((source) => source.exportFiles);
  const textEntries = [
    { fileName: "README.txt", textParts: [renderReadme(files, now)] },
    ...files.map((file) => ({
      fileName: `${file.name}.json`,
      textParts: formatRecords(file.readRecords({ user, mediaFiles }), mediaLinks),
    })),
  ];
  return createZip(textEntries, readMediaEntries(mediaFiles, MAX_ARCHIVE_MEDIA_MB * 1e6));
}
