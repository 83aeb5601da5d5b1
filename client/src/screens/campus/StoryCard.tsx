import { getStoryExpiry, type Post } from "@quadmate/common/campus/post";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "../../components/avatars/Avatar";
import { IconButton } from "../../components/buttons/IconButton";
import { BottomBar } from "../../components/layout/BottomBar";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";
import { useDialogs } from "../../providers/DialogProvider";
import { formatDuration } from "../../translations/formatDuration";
import { DeliveryBanner } from "./DeliveryBanner";
import { StoryBackground, type PhotoStatus } from "./StoryBackground";
import { StoryProgress } from "./StoryProgress";
import { StoryReply } from "./StoryReply";
import { StoryText } from "./StoryText";
import { usePostActions } from "./usePostActions";

interface StoryCardProps {
  story: Post;
  authorStories: Post[];
  onPrevious: () => void;
  onNext: () => void;
  onClose: () => void;
}

export function StoryCard({ story, authorStories, onPrevious, onNext, onClose }: StoryCardProps) {
  const { t } = useTranslation(["campus", "common"]);
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { showMenu } = useDialogs();
  const { author, outboxItem, retrySend, listMenuItems } = usePostActions(story);
  const [photoStatus, setPhotoStatus] = useState<PhotoStatus>("loading");
  const [isHeld, setIsHeld] = useState(false);
  const [isReplying, setIsReplying] = useState(false);
  const name = author.displayName;
  const isLoading = story.mediaUrl !== null && photoStatus === "loading";

  /** A long press only pauses. While a reply is being written, a tap closes the keyboard. */
  const getStepProps = (step: () => void) => ({
    role: "button" as const,
    onPress: isReplying ? () => Keyboard.dismiss() : step,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
    delayLongPress: 200,
  });

  return (
    <View className="flex-1" style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom }}>
      <StoryBackground
        mediaUrl={story.mediaUrl}
        status={photoStatus}
        onStatusChange={setPhotoStatus}
      />
      <StoryProgress
        count={authorStories.length}
        index={authorStories.indexOf(story)}
        isPaused={isLoading || isHeld || isReplying}
        onComplete={onNext}
      />
      <View className="flex-row items-center py-2 pl-4 pr-1.5">
        <Avatar name={name} photoUrl={author.photoUrl} />
        <View className="ml-3 flex-1">
          <Text bold color="on-hero" numberOfLines={1}>
            {name}
          </Text>
          {story.scope === "global" && (
            <Text variant="small" color="on-hero" numberOfLines={2}>
              {author.collegeName}
            </Text>
          )}
          <Text variant="small" color="on-hero" numberOfLines={1}>
            {t("stories.timing", {
              age: formatDuration(now - story.createdAt),
              remaining: formatDuration(getStoryExpiry(story) - now),
            })}
          </Text>
        </View>
        <IconButton
          icon="dots-horizontal"
          color="on-hero"
          label={t("post.menu", { name })}
          onPress={() => showMenu({ title: name, items: listMenuItems() })}
        />
        <IconButton
          icon="close"
          color="on-hero"
          label={t("common:actions.close")}
          onPress={onClose}
        />
      </View>

      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 overflow-hidden">
          <StoryText story={story} />
          <View className="absolute inset-0 flex-row">
            <Pressable
              aria-label={t("stories.previous")}
              className="w-1/3"
              {...getStepProps(onPrevious)}
            />
            <Pressable
              aria-label={t("stories.next")}
              className="flex-1"
              {...getStepProps(onNext)}
            />
          </View>
        </View>
        <BottomBar className="p-4">
          {outboxItem && <DeliveryBanner item={outboxItem} onRetry={retrySend} />}
          <StoryReply authorId={story.authorId} authorName={name} onActiveChange={setIsReplying} />
        </BottomBar>
      </KeyboardAvoidingView>
    </View>
  );
}
