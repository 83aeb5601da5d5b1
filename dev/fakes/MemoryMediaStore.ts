import { ApiError } from "@quadmate/common/api/ApiError";
import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import type { LocalFile, MediaStore, UploadMetadata } from "../../client/src/interfaces/MediaStore";

interface StoredFile {
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A `MediaStore` that keeps files in memory. A file's content is its URI; no audience is checked. */
export class MemoryMediaStore implements MediaStore {
  /** While set, every upload rejects with it. */
  uploadError: ApiError | null = null;
  /** By media URL. Null marks a removed file. */
  private readonly files = new Map<string, StoredFile | null>();

  upload({ uri, mimeType, width, height }: LocalFile, { mediaId, onProgress }: UploadMetadata) {
    if (this.uploadError) return Promise.reject(this.uploadError);

    const url = toMediaUrl(mediaId);
    const bytes = new TextEncoder().encode(uri);
    if (!this.files.has(url)) this.files.set(url, { mimeType, bytes });
    onProgress?.(1);
    return Promise.resolve({ url, w: width, h: height });
  }

  remove(url: string): Promise<void> {
    if (this.files.has(url)) this.files.set(url, null);
    return Promise.resolve();
  }

  async getSource(url: string) {
    const { mimeType, bytes } = await this.requireFile(url);
    return { uri: `data:${mimeType};base64,${Buffer.from(bytes).toString("base64")}` };
  }

  async downloadBytes(url: string) {
    return (await this.requireFile(url)).bytes;
  }

  private requireFile(url: string): Promise<StoredFile> {
    const file = this.files.get(url);
    return file ? Promise.resolve(file) : Promise.reject(new ApiError("notFound", "not found"));
  }
}
