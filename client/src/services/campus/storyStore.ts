import type { Post } from "@quadmate/common/campus/post";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { ignoreCacheError } from "../queries/watchCachedQuery";
import { createSessionResource } from "../session/createSessionResource";

const SEEN_IDS_KEY = "seenStoryIds";
const MAX_SEEN_ID_COUNT = 500;

interface StoryState {
  /** The stories of the feed on screen. The viewer plays these without querying again. */
  stories: readonly Post[];
  seenIds: readonly string[];
  markSeen: (storyId: string) => void;
}

export const getStoryStore = createSessionResource(({ storage }) => {
  const store = createStore<StoryState>((setState, getState) => ({
    stories: [],
    seenIds: [],
    markSeen(storyId) {
      if (getState().seenIds.includes(storyId)) return;
      const seenIds = [...getState().seenIds, storyId].slice(-MAX_SEEN_ID_COUNT);
      setState({ seenIds });
      storage.writeValue(SEEN_IDS_KEY, seenIds).catch(ignoreCacheError);
    },
  }));

  storage.readValue(SEEN_IDS_KEY, z.array(z.string())).then((storedIds = []) => {
    store.setState(({ seenIds }) => ({ seenIds: [...storedIds, ...seenIds] }));
  }, ignoreCacheError);
  return store;
});
