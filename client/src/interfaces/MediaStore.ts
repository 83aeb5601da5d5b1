import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import type { MediaType } from "@quadmate/common/media/mediaTypes";

/** A file on this device. Audio has no dimensions. */
export interface LocalFile {
  uri: string;
  mimeType: MediaType;
  width: number | null;
  height: number | null;
}

export interface UploadMetadata {
  /** A UUID. Repeating an upload under the same id changes nothing. */
  mediaId: string;
  audience: UploadAudience;
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** What an image or audio component loads. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  /** Stays the same when the token in `headers` changes. */
  cacheKey?: string;
}

/** Every method rejects with an `ApiError`; a removed file is `notFound`. */
export interface MediaStore {
  upload(
    file: LocalFile,
    metadata: UploadMetadata,
  ): Promise<{ url: string; w: number | null; h: number | null }>;
  remove(url: string): Promise<void>;
  getSource(url: string): Promise<MediaSource>;
  /** Writes nothing to disk. A view-once photo arrives encrypted. */
  downloadBytes(url: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
}
