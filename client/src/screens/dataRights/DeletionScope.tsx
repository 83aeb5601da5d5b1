import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/icons/Icon";
import { ListCard } from "../../components/lists/ListCard";
import { Text } from "../../components/text/Text";
import type { ColorName } from "../../theme/theme";

const REMOVED_ITEMS = [
  { name: "account", icon: "account-outline" },
  { name: "academics", icon: "school-outline" },
  { name: "money", icon: "wallet-outline" },
  { name: "social", icon: "image-outline" },
] as const;

const RETAINED_ITEMS = [
  { name: "messages", icon: "chat-outline" },
  { name: "bills", icon: "receipt-text-outline" },
  { name: "reports", icon: "shield-outline" },
] as const;

export function DeletionScope() {
  const { t } = useTranslation("dataRights");
  return (
    <>
      <ListCard title={t("delete.removed.title")}>
        <View className="gap-2.5 p-4">
          {REMOVED_ITEMS.map(({ name, icon }) => (
            <ScopeItem key={name} icon={icon} color="danger" label={t(`delete.removed.${name}`)} />
          ))}
        </View>
      </ListCard>
      <ListCard title={t("delete.retained.title")}>
        <View className="gap-2.5 p-4">
          {RETAINED_ITEMS.map(({ name, icon }) => (
            <ScopeItem
              key={name}
              icon={icon}
              color="text-muted"
              label={t(`delete.retained.${name}`)}
            />
          ))}
        </View>
      </ListCard>
    </>
  );
}

function ScopeItem({ icon, color, label }: { icon: IconName; color: ColorName; label: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} color={color} />
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </View>
  );
}
