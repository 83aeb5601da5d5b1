import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useLocale } from "../../providers/LocaleProvider";
import type { MessageRowData } from "../../services/chats/buildMessageRows";
import type { ColorName } from "../../theme/theme";
import { DELIVERY_ICONS } from "../chats/messageIcons";

interface MessageTimeProps extends Pick<MessageRowData, "message" | "status"> {
  /** Defaults to the colour that suits the message's bubble. */
  color?: ColorName;
  className?: string;
}

/** The time, and the delivery status of the user's own message. */
export function MessageTime({
  message,
  status,
  color = status ? "on-accent" : "text-muted",
  className = "",
}: MessageTimeProps) {
  const { t } = useTranslation("chats");
  const { formatTime } = useLocale();
  return (
    <View className={`flex-row items-center gap-1 ${className}`}>
      <Text variant="caption" color={color}>
        {formatTime(message.createdAt)}
      </Text>
      {status && (
        <View role="img" aria-label={t(`delivery.${status}`)}>
          <Icon name={DELIVERY_ICONS[status]} size={14} color={color} />
        </View>
      )}
    </View>
  );
}
