import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS, SECOND_MS } from "@quadmate/common/dates/durations";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { mediaUrlSchema, toMediaUrl } from "@quadmate/common/media/mediaUrl";
import type { MediaStore } from "../../interfaces/MediaStore";
import { toApiError } from "../backend/apiErrors";
import { awaitResponse } from "../backend/awaitResponse";
import type { Backend } from "../backend/createBackend";
import { parseStoredJson } from "../storage/parseStoredJson";

const SOURCE_TOKEN_TIMEOUT_MS = 3 * SECOND_MS;
/** Enough for the longest voice note at 128 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

interface FileRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  onProgress?: (progress: number) => void;
}

/** Sends a file as the body of a PUT. Rejects only if no response arrives. */
export type PutFile = (request: FileRequest) => Promise<{ status: number; body: string }>;

function throwUnreachable(error: unknown): never {
  throw new ApiError("unreachable", String(error));
}

/** A response that is not our own refusal comes from a proxy or an outage, and is worth a retry. */
function toResponseError(status: number, body: string): ApiError {
  const error = toApiError(parseStoredJson(body));
  return error.reason === "unexpected" ? new ApiError("unreachable", `status ${status}`) : error;
}

function toQueryString(audience: UploadAudience): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(audience)) {
    if (value !== null) query.set(name, value);
  }
  return query.toString();
}

/** The production `MediaStore`, a client of the `handleMediaRequest` function. */
export function createHttpMediaStore(
  { auth, functionsUrl }: Pick<Backend, "auth" | "functionsUrl">,
  putFile: PutFile,
): MediaStore {
  function toAbsoluteUrl(url: string): string {
    return `${functionsUrl}/handleMediaRequest/${mediaUrlSchema.parse(url)}`;
  }

  async function getAuthHeaders(): Promise<Record<string, string>> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new ApiError("unauthenticated", "currentUser is null");
    return { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
  }

  async function sendRequest(url: string, options: RequestInit): Promise<Response> {
    const headers = await getAuthHeaders();
    const response = await fetch(toAbsoluteUrl(url), { ...options, headers }).catch(
      throwUnreachable,
    );
    if (!response.ok) throw toResponseError(response.status, await response.text());
    return response;
  }

  async function fetchBytes(url: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
    const response = await sendRequest(url, { signal });
    return new Uint8Array(await response.arrayBuffer().catch(throwUnreachable));
  }

  return {
    async upload(file, { mediaId, audience, onProgress }) {
      const url = toMediaUrl(mediaId);
      const { status, body } = await putFile({
        url: `${toAbsoluteUrl(url)}?${toQueryString(audience)}`,
        fileUri: file.uri,
        headers: { ...(await awaitResponse(getAuthHeaders())), "Content-Type": file.mimeType },
        onProgress,
      }).catch(throwUnreachable);
      if (status !== 204) throw toResponseError(status, body);
      return { url, w: file.width, h: file.height };
    },

    async remove(url) {
      await awaitResponse(sendRequest(url, { method: "DELETE" }));
    },

    async getSource(url) {
      // Offline an expired token cannot be refreshed, and a cached image needs none.
      const headers = await awaitResponse(getAuthHeaders(), SOURCE_TOKEN_TIMEOUT_MS).catch(
        () => ({}),
      );
      return { uri: toAbsoluteUrl(url), headers, cacheKey: url };
    },

    downloadBytes: (url, signal) => awaitResponse(fetchBytes(url, signal), DOWNLOAD_TIMEOUT_MS),
  };
}
