import { ApiError } from "@quadmate/common/api/ApiError";
import { assertMediaSize } from "@quadmate/common/media/assertMediaSize";
import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import type { LocalFile, MediaStore, UploadMetadata } from "../../client/src/interfaces/MediaStore";
import { toDataUri } from "../../client/src/services/media/toDataUri";

/** A `MediaStore` that keeps files in memory. It checks no audience. */
export class MemoryMediaStore implements MediaStore {
  /** While set, every upload rejects with it. */
  uploadError: ApiError | null = null;
  /** Data URIs by media URL. Null marks a removed file. */
  private readonly dataUris = new Map<string, string | null>();

  /** By default the content of a file is its URI. */
  constructor(
    private readonly readFile = (uri: string): Promise<Uint8Array> =>
      Promise.resolve(new TextEncoder().encode(uri)),
  ) {}

  async upload(file: LocalFile, { mediaId, onProgress }: UploadMetadata) {
    if (this.uploadError) throw this.uploadError;
    const bytes = await this.readFile(file.uri);
    assertMediaSize(bytes.length);

    const url = toMediaUrl(mediaId);
    if (!this.dataUris.has(url)) this.dataUris.set(url, toDataUri(file.mimeType, bytes));
    onProgress?.(1);
    return { url, w: file.width, h: file.height };
  }

  remove(url: string): Promise<void> {
    if (this.dataUris.has(url)) this.dataUris.set(url, null);
    return Promise.resolve();
  }

  async getSource(url: string) {
    return { uri: await this.downloadToMemory(url) };
  }

  downloadToMemory(url: string): Promise<string> {
    const dataUri = this.dataUris.get(url);
    return dataUri
      ? Promise.resolve(dataUri)
      : Promise.reject(new ApiError("notFound", "not found"));
  }
}
