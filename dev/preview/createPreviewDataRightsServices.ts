import type {
  DataRightsServices,
  RemoteArchive,
} from "../../client/src/interfaces/DataRightsServices";

/** In a frame, because navigating the page itself would abort its Firestore streams. */
function startBrowserDownload({ url }: RemoteArchive): Promise<void> {
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.src = url;
  document.body.append(frame);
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
