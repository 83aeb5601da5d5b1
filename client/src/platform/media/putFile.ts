import { File, UploadType } from "expo-file-system";
import type { PutFile } from "../../services/media/createHttpMediaStore";

/** Streams the file natively, so that its bytes never enter JavaScript. */
export const putFile: PutFile = ({ url, fileUri, headers, onProgress }) =>
  new File(fileUri).upload(url, {
    httpMethod: "PUT",
    uploadType: UploadType.BINARY_CONTENT,
    headers,
    // An iOS background session waits for a connection instead of failing; the outbox retries.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
  });
