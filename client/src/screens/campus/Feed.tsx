import type { Post } from "@quadmate/common/campus/post";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { FLOATING_BUTTON_INSET, FloatingButton } from "../../components/buttons/FloatingButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { VirtualList, type VirtualListRef } from "../../components/lists/VirtualList";
import { Text } from "../../components/text/Text";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { postHandler } from "../../services/campus/postOutbox";
import type { FeedSource } from "../../services/campus/postQueries";
import { FLOATING_SHADOW } from "../../theme/theme";
import { FeedPageListener } from "./FeedPageListener";
import { FreeNowBanner } from "./FreeNowBanner";
import { PostCard, PostSkeleton } from "./PostCard";
import { StoriesRow } from "./StoriesRow";
import { useFeed, type FeedState } from "./useFeed";

interface FeedProps {
  source: FeedSource;
  isLive: boolean;
  onSelectGlobal: () => void;
}

export function Feed({ source, isLive, onSelectGlobal }: FeedProps) {
  const { t } = useTranslation("campus");
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const isSuspended = useIsSuspended();
  const feed = useFeed(source, isLive);
  const listRef = useRef<VirtualListRef<Post>>(null);
  const { scope } = source;
  const isEmpty = !feed.isLoading && feed.posts.length === 0;

  function openComposer() {
    navigation.navigate("PostComposer", { kind: "vibe" });
  }

  function revealNewPosts() {
    feed.revealNewPosts();
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  // The user's own new vibe or story is at the top of the list.
  const queuedPostId = useOutboxItems(postHandler).at(-1)?.id;
  const revealQueuedPost = useEffectEvent(revealNewPosts);
  useEffect(() => {
    if (queuedPostId) revealQueuedPost();
  }, [queuedPostId]);

  function renderEmptyState() {
    if (feed.error || feed.isLoading) {
      return (
        <LoadingFallback query={feed} offlineMessage={t("feed.offlineMessage")}>
          <PostSkeleton />
        </LoadingFallback>
      );
    }
    return (
      <EmptyState
        icon="bullhorn-variant-outline"
        title={t(`feed.emptyTitle.${scope}`)}
        message={t("feed.emptyMessage")}
      >
        {!isSuspended && <Button label={t("feed.postFirst")} onPress={openComposer} />}
        {scope === "campus" && (
          <Button variant="secondary" label={t("feed.seeGlobal")} onPress={onSelectGlobal} />
        )}
      </EmptyState>
    );
  }

  return (
    <View className="flex-1">
      {feed.pages.map((page, index) => (
        <FeedPageListener
          key={index}
          source={source}
          maxCreatedAt={page.maxCreatedAt}
          isLive={isLive}
          onPosts={feed.updatePage}
          onFailure={feed.removePendingPage}
        />
      ))}
      <VirtualList
        ref={listRef}
        data={feed.posts}
        keyExtractor={({ id }) => id}
        getItemType={({ mediaUrl }) => (mediaUrl ? "photo" : "text")}
        renderItem={({ item }) => <PostCard post={item} />}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_INSET }}
        maintainVisibleContentPosition={{ disabled: true }}
        onStartReached={feed.unloadPages}
        onEndReached={isConnected ? feed.loadOlderPosts : undefined}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SuspendedBanner />
            <StoriesRow source={source} isLive={isLive} />
            {scope === "campus" && <FreeNowBanner isLive={isLive} />}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={feed.posts.length > 0 ? <FeedFooter feed={feed} /> : null}
      />
      {feed.newPostCount > 0 && (
        <View className="absolute top-1 self-center rounded-control" style={FLOATING_SHADOW}>
          <Button
            isCompact
            icon="arrow-up"
            label={t("feed.newPosts", { count: feed.newPostCount })}
            onPress={revealNewPosts}
          />
        </View>
      )}
      {!isSuspended && !isEmpty && (
        <FloatingButton icon="pencil-outline" label={t("feed.post")} onPress={openComposer} />
      )}
    </View>
  );
}

function FeedFooter({ feed }: { feed: FeedState }) {
  const { t } = useTranslation("campus");
  const isConnected = useIsConnected();
  return feed.hasOlderPosts ? (
    <Button
      variant="link"
      label={t("feed.loadMore")}
      isLoading={feed.isLoadingOlderPosts}
      isDisabled={!isConnected}
      onPress={feed.loadOlderPosts}
    />
  ) : (
    <Text variant="small" color="text-muted" className="text-center">
      {t("feed.end")}
    </Text>
  );
}
