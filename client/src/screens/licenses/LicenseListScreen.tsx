import { useTranslation } from "react-i18next";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListRow } from "../../components/lists/ListRow";
import { SectionedList } from "../../components/lists/SectionedList";
import { Text } from "../../components/text/Text";
import type { ScreenProps } from "../../routes/routeParams";
import { LICENSE_GROUP_NAMES } from "../../services/support/licenseCatalog";
import { formatLicense } from "./formatLicense";
import { useLicenseCatalog } from "./useLicenseCatalog";

export function LicenseListScreen({ navigation }: ScreenProps<"LicenseList">) {
  const { t } = useTranslation("settings");
  const catalog = useLicenseCatalog();

  return (
    <Screen title={t("licenses.title")}>
      {catalog ? (
        <SectionedList
          header={
            <Text color="text-muted" className="px-1.5">
              {t("licenses.introduction")}
            </Text>
          }
          sections={LICENSE_GROUP_NAMES.map((groupName) => ({
            key: groupName,
            header: <SectionHeader title={t(`licenses.groups.${groupName}`)} />,
            items: catalog[groupName].map((entry) => ({ ...entry, id: entry.name })),
          }))}
          renderItem={({ name, license }) => (
            <ListRow
              title={name}
              subtitle={formatLicense(license)}
              onPress={() => navigation.navigate("LicenseText", { name })}
            />
          )}
        />
      ) : (
        <ScrollContent>
          <ListSkeleton rowCount={8} />
        </ScrollContent>
      )}
    </Screen>
  );
}
