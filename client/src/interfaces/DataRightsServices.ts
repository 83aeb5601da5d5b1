export interface DownloadedArchive {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Hands the ZIP of a data export to the user. A failed write rejects with `archiveWriteFailed`. */
export interface ArchiveFiles {
  /** Asks for a directory and saves the archive there. Resolves to false if the user cancels. */
  saveArchive: (archive: DownloadedArchive) => Promise<boolean>;
  /** Opens the share sheet. The shared file stays, because the receiving app may read it later. */
  shareArchive: (archive: DownloadedArchive) => Promise<void>;
  /** Deletes the files that `shareArchive` wrote. */
  eraseDownloads: () => Promise<void>;
}

export interface DataRightsServices {
  archiveFiles: ArchiveFiles;
}
