import type { ImageProps } from "expo-image";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isEvidenceUrl } from "@quadmate/common/media/mediaUrl";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import type { MediaSource } from "../../interfaces/MediaStore";
import { useSession } from "../../providers/SessionProvider";
import { resolveMediaSource } from "../../services/media/localAttachments";

type ImageStatus = "loading" | "loaded" | "failed";

interface LoadState {
  mediaUrl: string;
  status: ImageStatus;
  source: MediaSource | null;
}

const FADE_DURATION_MS = 150;

/** Returns the props of an expo-image `Image`. A failed load is repeated on reconnecting. */
export function useMediaImage(mediaUrl: string) {
  const session = useSession();
  const canDownload = useCanReachServer();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<LoadState | null>(null);
  const retriedUrl = useRef<string | null>(null);
  // A recycled list cell still holds the state of its previous URL.
  const { status, source }: LoadState =
    state?.mediaUrl === mediaUrl ? state : { mediaUrl, status: "loading", source: null };

  useEffect(() => {
    let isCurrent = true;
    resolveMediaSource(session, mediaUrl).then(
      (source) => isCurrent && setState({ mediaUrl, status: "loading", source }),
      () => isCurrent && setState({ mediaUrl, status: "failed", source: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, mediaUrl, attemptCount]);

  function retryLoad() {
    setState(null);
    setAttemptCount(attemptCount + 1);
  }

  // A source goes stale when its token expires or its local copy is released, so retry once.
  function handleError() {
    if (retriedUrl.current === mediaUrl) setState({ mediaUrl, status: "failed", source: null });
    else retryLoad();
    retriedUrl.current = mediaUrl;
  }

  const retryFailedLoad = useEffectEvent(() => status === "failed" && retryLoad());
  useEffect(() => {
    if (canDownload) retryFailedLoad();
  }, [canDownload]);

  const imageProps = {
    source,
    recyclingKey: mediaUrl,
    // Evidence can be from a private chat, so it must not stay on a moderator's phone.
    cachePolicy: isEvidenceUrl(mediaUrl) ? "memory" : "memory-disk",
    transition: FADE_DURATION_MS,
    onLoad: () => setState({ mediaUrl, status: "loaded", source }),
    onError: handleError,
  } satisfies ImageProps;
  return { status, imageProps, retryLoad };
}
