import { groupStories } from "@quadmate/common/campus/stories";
import { SECOND_MS } from "@quadmate/common/dates/durations";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { getStoryStore } from "../../services/campus/storyStore";
import { StoryCard } from "./StoryCard";

/** Plays the stories of `authorIds` in order, from the first one that has not been seen. */
export function StoryViewerScreen({ route, navigation }: ScreenProps<"StoryViewer">) {
  const isFocused = useIsFocused();
  const { stories, seenIds, markSeen } = useStore(getStoryStore(useSession()));
  const groups = groupStories(stories, seenIds, useNow(SECOND_MS));
  const listStoriesBy = (authorId?: string) =>
    groups.find((group) => group.authorId === authorId)?.stories ?? [];

  const [storyId, setStoryId] = useState(() => {
    const firstAuthorStories = listStoriesBy(route.params.authorIds[0]);
    return (firstAuthorStories.find(({ id }) => !seenIds.includes(id)) ?? firstAuthorStories[0])
      ?.id;
  });
  const playlist = route.params.authorIds.flatMap(listStoriesBy);
  const index = playlist.findIndex(({ id }) => id === storyId);
  const story = playlist[index];

  // The story on screen can expire, be removed, or have its author blocked.
  useEffect(() => {
    if (story) markSeen(story.id);
    else if (isFocused) navigation.goBack();
  }, [isFocused, markSeen, navigation, story]);

  function showNextStory() {
    const nextStory = playlist[index + 1];
    if (nextStory) setStoryId(nextStory.id);
    else navigation.goBack();
  }

  return (
    <View className="flex-1 bg-black">
      {isFocused && <StatusBar style="light" />}
      {story && (
        <StoryCard
          key={story.id}
          story={story}
          authorStories={listStoriesBy(story.authorId)}
          onPrevious={() => setStoryId((playlist[index - 1] ?? story).id)}
          onNext={showNextStory}
          onClose={() => navigation.goBack()}
        />
      )}
    </View>
  );
}
