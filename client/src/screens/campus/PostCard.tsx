import type { Post } from "@quadmate/common/campus/post";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "../../components/avatars/Avatar";
import { IconButton } from "../../components/buttons/IconButton";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { Card } from "../../components/layout/Card";
import { MediaImage } from "../../components/media/MediaImage";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";
import { useDialogs } from "../../providers/DialogProvider";
import { formatDuration } from "../../translations/formatDuration";
import { DeliveryBanner } from "./DeliveryBanner";
import { usePostActions } from "./usePostActions";

export function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation("campus");
  const { showMenu } = useDialogs();
  const { author, outboxItem, openProfile, retrySend, listMenuItems } = usePostActions(post);
  const { text, mediaUrl, mediaW, mediaH } = post;
  const name = author.displayName;
  const subtitle = post.scope === "global" ? author.collegeName : author.course;
  const ageMs = useNow() - post.createdAt;

  return (
    <Card className="mb-3 gap-2.5 pt-3">
      <View className="-mr-2 flex-row items-center">
        <Pressable
          role="button"
          onPress={openProfile}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <Avatar name={name} photoUrl={author.photoUrl} />
          <View className="flex-1">
            <View className="flex-row items-baseline gap-2">
              <Text bold numberOfLines={1} className="shrink">
                {name}
              </Text>
              <Text variant="small" color="text-muted" className="shrink-0">
                {ageMs < MINUTE_MS ? t("post.justNow") : formatDuration(ageMs)}
              </Text>
            </View>
            {subtitle !== null && (
              <Text variant="small" color="text-muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton
          icon="dots-horizontal"
          color="text-muted"
          label={t("post.menu", { name })}
          onPress={() => showMenu({ title: name, items: listMenuItems() })}
        />
      </View>
      {outboxItem && <DeliveryBanner item={outboxItem} onRetry={retrySend} />}
      {text !== "" && <Text selectable>{text}</Text>}
      {mediaUrl !== null && mediaW !== null && mediaH !== null && (
        <MediaImage
          mediaUrl={mediaUrl}
          width={mediaW}
          height={mediaH}
          maxHeight={440}
          label={t("post.photo", { name })}
        />
      )}
    </Card>
  );
}

export function PostSkeleton() {
  return (
    <Skeleton>
      {["h-44", "h-10"].map((contentHeight) => (
        <Card key={contentHeight} className="gap-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="size-10 rounded-full" />
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
          </View>
          <SkeletonBlock className={`rounded-control ${contentHeight}`} />
        </Card>
      ))}
    </Skeleton>
  );
}
