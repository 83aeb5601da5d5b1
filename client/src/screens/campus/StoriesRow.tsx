import { groupStories, type StoryGroup } from "@quadmate/common/campus/stories";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { Avatar } from "../../components/avatars/Avatar";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { Icon } from "../../components/icons/Icon";
import { getFirstName } from "../../components/text/getFirstName";
import { Text } from "../../components/text/Text";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useProfile } from "../../hooks/useProfiles";
import { useSession } from "../../providers/SessionProvider";
import { createStoriesQuery, type FeedSource } from "../../services/campus/postQueries";
import { getStoryStore } from "../../services/campus/storyStore";
import { usePostFilter } from "./usePostFilter";

export function StoriesRow({ source, isLive }: { source: FeedSource; isLive: boolean }) {
  const { t } = useTranslation("campus");
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const isConnected = useIsConnected();
  const { groups, isLoading } = useStoryGroups(source, isLive);
  const authorIds = groups.map(({ authorId }) => authorId);

  if (isSuspended && groups.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-3.5"
    >
      {!isSuspended && (
        <StoryButton
          caption={t("stories.add")}
          label={t("stories.add")}
          ringClassName="border-dashed border-accent"
          onPress={() => navigation.navigate("PostComposer", { kind: "story" })}
        >
          <View className="size-14 items-center justify-center rounded-full bg-accent-soft">
            <Icon name="plus" color="accent" />
          </View>
        </StoryButton>
      )}
      {groups.map((group, index) => (
        <AuthorButton
          key={group.authorId}
          group={group}
          onPress={() => navigation.navigate("StoryViewer", { authorIds: authorIds.slice(index) })}
        />
      ))}
      {isLoading && isConnected && <StoriesSkeleton />}
    </ScrollView>
  );
}

function StoriesSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row gap-2.5 pl-0.5">
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock key={index} className="size-[66px] rounded-full" />
        ))}
      </View>
    </Skeleton>
  );
}

function useStoryGroups(source: FeedSource, isLive: boolean) {
  const session = useSession();
  const storyStore = getStoryStore(session);
  const filterPosts = usePostFilter(source.scope, "story");
  const { data, error } = useLiveQuery(
    createStoriesQuery(session.backend.firestore, source),
    isLive,
  );
  const stories = useMemo(() => filterPosts(data ?? []), [data, filterPosts]);
  const seenIds = useStore(storyStore, (state) => state.seenIds);

  useEffect(() => storyStore.setState({ stories }), [stories, storyStore]);
  return { groups: groupStories(stories, seenIds, useNow()), isLoading: !data && !error };
}

function AuthorButton({ group, onPress }: { group: StoryGroup; onPress: () => void }) {
  const { t } = useTranslation("campus");
  const { displayName: name, photoUrl } = useProfile(group.authorId);
  const isOwn = useSession().userId === group.authorId;

  return (
    <StoryButton
      caption={isOwn ? t("stories.own") : getFirstName(name)}
      label={t(group.hasUnseen ? "stories.openUnseen" : "stories.open", { name })}
      ringClassName={group.hasUnseen ? "border-accent" : "border-border"}
      onPress={onPress}
    >
      <Avatar name={name} photoUrl={photoUrl} size={56} />
    </StoryButton>
  );
}

interface StoryButtonProps {
  caption: string;
  label: string;
  ringClassName: string;
  onPress: () => void;
}

function StoryButton(props: PropsWithChildren<StoryButtonProps>) {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={props.onPress}
      className="w-[70px] items-center gap-1 active:opacity-70"
    >
      <View className={`rounded-full border-2 p-[3px] ${props.ringClassName}`}>
        {props.children}
      </View>
      <Text variant="caption" bold numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {props.caption}
      </Text>
    </Pressable>
  );
}
