import type { MediaStore } from "../../../client/src/interfaces/MediaStore";
import type { Backend } from "../../../client/src/services/backend/createBackend";
import {
  createHttpMediaStore,
  type PutFile,
} from "../../../client/src/services/media/createHttpMediaStore";

/** `fetch` reports no upload progress. */
const putFile: PutFile = async ({ url, fileUri, headers, onProgress }) => {
  const body = await (await fetch(fileUri)).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("PUT", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onloadend = () => {
      if (request.status === 0) reject(new Error(`no response from url ${url}`));
      else resolve({ status: request.status, body: request.responseText });
    };
    request.send(body);
  });
};

/**
 * The production store against the real function. A browser's audio element sends no headers and
 * its image cache ignores `cacheKey`, so sources are downloaded once and kept in memory.
 */
export function createPreviewMediaStore(backend: Backend): MediaStore {
  const store = createHttpMediaStore(backend, putFile);
  const objectUrls = new Map<string, string>();

  return {
    ...store,
    async getSource(url) {
      const cacheKey = `${backend.auth.currentUser?.uid}/${url}`;
      const uri =
        objectUrls.get(cacheKey) ?? URL.createObjectURL(new Blob([await store.downloadBytes(url)]));
      objectUrls.set(cacheKey, uri);
      return { uri };
    },
  };
}
