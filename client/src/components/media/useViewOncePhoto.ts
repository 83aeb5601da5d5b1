import { useEffect, useRef, useState } from "react";
import { useServices } from "../../providers/ServicesProvider";
import { toApiError } from "../../services/backend/apiErrors";

type ViewOnceState =
  | { phase: "unopened" | "opening" | "unavailable" }
  | { phase: "failed"; error: unknown }
  | { phase: "open"; dataUri: string };

/** Downloads first and records the opening second, so that a lost connection never consumes it. */
export function useViewOncePhoto(mediaUrl: string, recordOpening: () => Promise<void>) {
  const { mediaStore, setScreenCaptureBlocked } = useServices();
  const [state, setState] = useState<ViewOnceState>({ phase: "unopened" });
  // Kept for a retry: if only the acknowledgement was lost, the file is no longer on the server.
  const dataUri = useRef<string | null>(null);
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
      dataUri.current ??= await mediaStore.downloadToMemory(mediaUrl);
      if (!isMounted.current) return;
      await recordOpening();
      setState({ phase: "open", dataUri: dataUri.current });
    } catch (error) {
      const isUnavailable = toApiError(error).reason === "notFound";
      setState(isUnavailable ? { phase: "unavailable" } : { phase: "failed", error });
    }
  }

  return { state, openPhoto };
}
