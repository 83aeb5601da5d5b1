import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../components/icons/Icon";
import { BottomBar } from "../components/layout/BottomBar";
import { Text } from "../components/text/Text";
import { useUnreadConversationCount } from "../screens/chats/useUnreadConversationCount";
import type { TabParams } from "./routeParams";

const TABS: { name: keyof TabParams; icon: IconName; selectedIcon: IconName }[] = [
  { name: "Today", icon: "calendar-check-outline", selectedIcon: "calendar-check" },
  { name: "Academics", icon: "school-outline", selectedIcon: "school" },
  { name: "Money", icon: "wallet-outline", selectedIcon: "wallet" },
  { name: "Campus", icon: "account-group-outline", selectedIcon: "account-group" },
  { name: "Chats", icon: "chat-outline", selectedIcon: "chat" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useUnreadConversationCount();

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <BottomBar role="tablist" className="flex-row">
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const badgeCount = name === "Chats" ? unreadCount : 0;
          const color = isSelected ? "accent" : "text-muted";
          const label = t(`tabs.${name}`);
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? t("tabs.unread", { label, count: badgeCount }) : label}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-70"
              onPress={() => selectTab(name)}
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? "bg-accent-soft" : "bg-surface"}`}
              >
                <Icon name={isSelected ? selectedIcon : icon} color={color} />
                {badgeCount > 0 && <TabBadge count={badgeCount} />}
              </View>
              <Text variant="caption" bold color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </BottomBar>
    </View>
  );
}

function TabBadge({ count }: { count: number }) {
  return (
    <View className="absolute -top-1 right-1 min-w-5 items-center rounded-full border-2 border-surface bg-accent px-1">
      <Text variant="caption" bold color="on-accent" allowFontScaling={false}>
        {count > 9 ? "9+" : count}
      </Text>
    </View>
  );
}
