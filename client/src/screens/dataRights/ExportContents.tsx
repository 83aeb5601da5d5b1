import { EXPORT_LIFETIME_DAYS, MAX_ARCHIVE_MEDIA_MB } from "@quadmate/common/dataRights/exportJob";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";

const CATEGORIES = [
  { name: "account", icon: "account-outline" },
  { name: "academics", icon: "school-outline" },
  { name: "money", icon: "wallet-outline" },
  { name: "social", icon: "chat-outline" },
  { name: "media", icon: "image-outline" },
] as const;

export function ExportContents() {
  const { t } = useTranslation("dataRights");
  return (
    <>
      <ListCard title={t("export.contents")}>
        {CATEGORIES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`categories.${name}.title`)}
            subtitle={t(`categories.${name}.detail`)}
          />
        ))}
      </ListCard>
      <Text variant="small" color="text-muted" className="px-1.5">
        {t("export.note", { count: EXPORT_LIFETIME_DAYS, size: MAX_ARCHIVE_MEDIA_MB })}
      </Text>
    </>
  );
}
