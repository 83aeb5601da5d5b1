import { ARCHIVE_MIME_TYPE } from "@quadmate/common/dataRights/exportJob";
import type {
  ArchiveDownload,
  DataRightsServices,
} from "../../client/src/interfaces/DataRightsServices";

async function startBrowserDownload({ fileName, readChunks }: ArchiveDownload): Promise<void> {
  const chunks: BlobPart[] = [];
  await readChunks((bytes) => chunks.push(bytes));

  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(chunks, { type: ARCHIVE_MIME_TYPE }));
  link.download = fileName;
  link.click();
}

export function createPreviewDataRightsServices(): DataRightsServices {
  return {
    archiveFiles: {
      saveArchive: (archive) => startBrowserDownload(archive).then(() => true),
      shareArchive: startBrowserDownload,
      eraseDownloads: () => Promise.resolve(),
    },
  };
}
