import { toLocalDate } from "@quadmate/common/dates/localDate";
import { differenceInMonths } from "date-fns/differenceInMonths";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Text } from "../../components/text/Text";
import { useDayName } from "../../hooks/useDayName";
import { useLocale } from "../../providers/LocaleProvider";

export function DaySeparator({ instant }: { instant: number }) {
  const getDayName = useDayName();
  const { formatDate } = useLocale();
  const needsYear = differenceInMonths(Date.now(), instant) >= 6;
  return (
    <View className="items-center pb-2 pt-3">
      <Badge
        label={needsYear ? formatDate(instant, "shortWithYear") : getDayName(toLocalDate(instant))}
      />
    </View>
  );
}

export function UnreadSeparator() {
  const { t } = useTranslation("chats");
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
      <View className="h-px flex-1 bg-accent opacity-30" />
      <Text variant="caption" bold color="accent">
        {t("conversation.newMessages")}
      </Text>
      <View className="h-px flex-1 bg-accent opacity-30" />
    </View>
  );
}
