import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useIsForeground } from "../../providers/ServicesProvider";
import type { MessageFeed } from "../../services/chats/MessageFeed";

/** The state of `feed`, which listens while the app is in the foreground and online. */
export function useMessageFeed(feed: MessageFeed) {
  const isForeground = useIsForeground();
  const isWatching = useCanReachServer() && isForeground;
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isWatching) return feed.watchServer();
  }, [attemptCount, feed, isWatching]);

  return { ...useStore(feed.state), retry: () => setAttemptCount(attemptCount + 1) };
}
