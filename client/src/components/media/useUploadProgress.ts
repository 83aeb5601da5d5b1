import { useStore } from "zustand";
import { useSession } from "../../providers/SessionProvider";
import { getUploadProgressStore } from "../../services/media/localAttachments";

/** From 0 to 1, or null while `mediaUrl` is not being uploaded. */
export function useUploadProgress(mediaUrl: string): number | null {
  return useStore(getUploadProgressStore(useSession()), (state) => state[mediaUrl] ?? null);
}
