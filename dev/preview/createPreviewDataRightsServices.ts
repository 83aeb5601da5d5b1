import { ARCHIVE_MIME_TYPE } from "@quadmate/common/dataRights/exportJob";
import type {
  DataRightsServices,
  DownloadedArchive,
} from "../../client/src/interfaces/DataRightsServices";

function startBrowserDownload({ fileName, bytes }: DownloadedArchive): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: ARCHIVE_MIME_TYPE }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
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
