import { useNavigation } from "@react-navigation/native";
import { dequal } from "dequal/lite";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { AnonymousAvatar } from "../../components/avatars/AnonymousAvatar";
import { Avatar } from "../../components/avatars/Avatar";
import { Text } from "../../components/text/Text";
import { useProfile } from "../../hooks/useProfiles";
import { playImpactHaptic } from "../../platform/haptics";
import { useSession } from "../../providers/SessionProvider";
import { useTheme } from "../../providers/ThemeProvider";
import type { MessageRowData } from "../../services/chats/buildMessageRows";
import { updateDraft } from "../../services/chats/drafts";
import { getColorIndex } from "../../theme/theme";
import { MessageBubble } from "./MessageBubble";
import { DaySeparator, UnreadSeparator } from "./MessageSeparators";
import { ReactionSummary } from "./ReactionSummary";
import { SendFailure } from "./SendFailure";
import { SwipeToReply } from "./SwipeToReply";

interface MessageRowProps extends MessageRowData {
  conversationId: string;
  isDirectChat: boolean;
  canRespond: boolean;
  isHighlighted: boolean;
  onShowMenu: (messageId: string) => void;
  onShowDetails: (messageId: string) => void;
  onShowOriginal: (messageId: string) => void;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, status, failure, conversationId, startsCluster, endsCluster } = props;
  const session = useSession();
  const isOwn = status !== null;
  const showsSender = !isOwn && !props.isDirectChat;

  function startReply() {
    playImpactHaptic();
    updateDraft(session, conversationId, { replyToId: message.id });
  }

  function showMenu() {
    playImpactHaptic();
    props.onShowMenu(message.id);
  }

  return (
    <View className={endsCluster ? "pb-2" : "pb-1"}>
      {props.startsDay && <DaySeparator instant={message.createdAt} />}
      {props.startsUnread && <UnreadSeparator />}
      <SwipeToReply isEnabled={props.canRespond} onReply={startReply}>
        <View
          className={`flex-row gap-2 px-4 ${props.isHighlighted ? "bg-accent-soft" : "bg-transparent"}`}
        >
          {showsSender && (
            <View className="w-8">
              {startsCluster && <SenderAvatar senderId={message.senderId} />}
            </View>
          )}
          <View className={`flex-1 ${isOwn ? "items-end pl-10" : "items-start pr-6"}`}>
            {showsSender && startsCluster && <SenderName senderId={message.senderId} />}
            <MessageBubble {...props} onLongPress={showMenu} />
            {message.reactions.length > 0 && (
              <ReactionSummary
                reactions={message.reactions}
                onPress={() => props.onShowDetails(message.id)}
              />
            )}
            {failure && <SendFailure itemId={message.id} failure={failure} />}
          </View>
        </View>
      </SwipeToReply>
    </View>
  );
}, dequal);

function SenderAvatar({ senderId }: { senderId: string | null }) {
  const navigation = useNavigation();
  const { displayName, photoUrl } = useProfile(senderId);
  if (senderId === null) return <AnonymousAvatar size={32} />;
  return (
    <Pressable
      role="button"
      aria-label={displayName}
      hitSlop={6}
      onPress={() => navigation.navigate("Profile", { userId: senderId })}
      className="active:opacity-70"
    >
      <Avatar name={displayName} photoUrl={photoUrl} size={32} />
    </Pressable>
  );
}

function SenderName({ senderId }: { senderId: string | null }) {
  const { displayName } = useProfile(senderId);
  const { colors, getSubjectColors } = useTheme();
  const tint =
    senderId === null ? colors["text-muted"] : getSubjectColors(getColorIndex(displayName)).strong;
  return (
    <Text variant="caption" bold tint={tint} numberOfLines={1} className="max-w-full px-1 pb-1">
      {displayName}
    </Text>
  );
}
