import type { User } from "@quadmate/common/users/user";
import type { MediaFile } from "../../media/mediaFiles";

export interface ExportContext {
  user: User;
  /** The uploads that the archive links to. */
  mediaFiles: MediaFile[];
}

/** One JSON file of the archive. */
export interface ExportFile {
  /** Without the extension. */
  name: string;
  /** Shown to the user in the archive's README. */
  description: string;
  readRecords(context: ExportContext): AsyncIterable<object> | Iterable<object>;
}

/** A part of the database that holds user data, with the way to export it and to remove it. */
export interface UserDataSource {
  collectionNames: readonly string[];
  exportFiles: ExportFile[];
  /** Must be safe to repeat, and must resume where an interrupted call stopped. */
  removeData(userId: string): Promise<unknown>;
}
