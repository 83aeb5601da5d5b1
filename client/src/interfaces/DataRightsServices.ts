export interface RemoteArchive {
  url: string;
  fileName: string;
}

/** Hands the ZIP of a data export to the user. A failed download rejects with an `ApiError`. */
export interface ArchiveFiles {
  /** Asks for a directory and saves the archive there. Resolves to false if the user cancels. */
  saveArchive: (archive: RemoteArchive) => Promise<boolean>;
  /** Opens the share sheet. The download stays, because the receiving app may read it later. */
  shareArchive: (archive: RemoteArchive) => Promise<void>;
  /** Deletes the app's own downloads. */
  eraseDownloads: () => Promise<void>;
}

export interface DataRightsServices {
  archiveFiles: ArchiveFiles;
}
