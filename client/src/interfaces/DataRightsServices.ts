export interface ArchiveDownload {
  fileName: string;
  /** Downloads the archive in order. Rejects with `archiveDownloadFailed`. */
  readChunks: (onChunk: (bytes: Uint8Array<ArrayBuffer>) => void) => Promise<void>;
}

/** Hands the ZIP of a data export to the user. A failed write rejects with `archiveWriteFailed`. */
export interface ArchiveFiles {
  /** Asks for a directory and saves the archive there. Resolves to false if the user cancels. */
  saveArchive: (archive: ArchiveDownload) => Promise<boolean>;
  /** Opens the share sheet. The shared file stays, because the receiving app may read it later. */
  shareArchive: (archive: ArchiveDownload) => Promise<void>;
  /** Deletes the files that `shareArchive` wrote. */
  eraseDownloads: () => Promise<void>;
}

export interface DataRightsServices {
  archiveFiles: ArchiveFiles;
}
