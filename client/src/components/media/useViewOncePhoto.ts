import { useEffect, useRef, useState } from "react";
import { useServices } from "../../providers/ServicesProvider";
import { toApiError } from "../../services/backend/apiErrors";

type ViewOnceState =
  | { phase: "unopened" | "opening" | "unavailable" }
  | { phase: "failed"; error: unknown }
  | { phase: "open"; dataUri: string };

const UNAVAILABLE_REASONS = ["notFound", "messageUnavailable", "notChatMember"];

/** Downloads first and records the opening second, so that a lost connection never consumes it. */
export function useViewOncePhoto(
  mediaUrl: string,
  recordOpening: () => Promise<{ decryptionKey: string }>,
) {
  const { mediaStore, decryptPhoto, setScreenCaptureBlocked } = useServices();
  const [state, setState] = useState<ViewOnceState>({ phase: "unopened" });
  // Kept for a retry: if only the acknowledgement was lost, the file is no longer on the server.
  const encryptedBytes = useRef<Uint8Array | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void setScreenCaptureBlocked(false);
    };
  }, [setScreenCaptureBlocked]);

  async function openPhoto(): Promise<void> {
    setState({ phase: "opening" });
    try {
      await setScreenCaptureBlocked(true);
      encryptedBytes.current ??= await mediaStore.downloadBytes(mediaUrl);
      if (!isMounted.current) return;
      const { decryptionKey } = await recordOpening();
      const dataUri = await decryptPhoto(encryptedBytes.current, decryptionKey);
      setState({ phase: "open", dataUri });
    } catch (error) {
      const isUnavailable = UNAVAILABLE_REASONS.includes(toApiError(error).reason);
      setState(isUnavailable ? { phase: "unavailable" } : { phase: "failed", error });
    }
  }

  return { state, openPhoto };
}
