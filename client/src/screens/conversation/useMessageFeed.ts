import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useSession } from "../../providers/SessionProvider";
import { getMessageFeed } from "../../services/chats/getMessageFeed";

/** Follows the conversation's messages while its screen is visible and the server is reachable. */
export function useMessageFeed(conversationId: string) {
  const feed = getMessageFeed(useSession(), conversationId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isWatching = useCanReachServer() && isFocused && isForeground;
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isWatching) return feed.watchServer();
  }, [attemptCount, feed, isWatching]);

  useEffect(() => () => feed.releaseOlderPages(), [feed]);

  return {
    ...useStore(feed.state),
    loadOlderPage: () => feed.loadOlderPage(),
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
