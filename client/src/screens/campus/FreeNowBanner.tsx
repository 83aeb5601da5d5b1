import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useLocale } from "../../providers/LocaleProvider";
import { useFreeStatuses } from "./useFreeStatuses";

const MAX_COUNTED_STATUSES = 10;

export function FreeNowBanner({ isLive }: { isLive: boolean }) {
  const { t } = useTranslation("campus");
  const navigation = useNavigation();
  const { formatTime } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const isSuspended = useIsSuspended();
  const { ownStatus, statuses = [], isTruncated } = useFreeStatuses(MAX_COUNTED_STATUSES, isLive);
  const count = statuses.length;

  function getLabel(): string {
    if (count > 0) return isTruncated ? t("free.bannerMany") : t("free.banner", { count });
    if (ownStatus) return t("free.bannerOwn", { time: formatTime(ownStatus.until) });
    return t(isSuspended ? "free.emptyTitle" : "free.bannerEmpty");
  }

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("FreeNow")}
      className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-success-soft px-4 py-2 active:opacity-70"
    >
      <Icon name="coffee-outline" color="success" />
      <Text variant={isNarrow ? "small" : "body"} bold color="success" className="flex-1">
        {getLabel()}
      </Text>
      <Icon name="chevron-right" size={22} color="success" />
    </Pressable>
  );
}
