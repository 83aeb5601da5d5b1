import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Text } from "../../components/text/Text";
import type { ScreenProps } from "../../routes/routeParams";
import { getLicense } from "../../services/support/licenseCatalog";
import { formatLicense } from "./formatLicense";
import { useLicenseCatalog } from "./useLicenseCatalog";

export function LicenseTextScreen({ route }: ScreenProps<"LicenseText">) {
  const { name } = route.params;
  const { t } = useTranslation("settings");
  const catalog = useLicenseCatalog();
  const notice = catalog && getLicense(catalog, name);

  return (
    <Screen title={t("licenses.textTitle")}>
      {notice && (
        <ScrollContent>
          <Card className="gap-3">
            <View className="items-start gap-2">
              <Text role="heading" variant="heading">
                {name}
              </Text>
              <Badge tone="accent" label={formatLicense(notice.license)} />
            </View>
            {notice.paragraphs.map((paragraph, index) => (
              <Text key={index} selectable variant="small">
                {paragraph}
              </Text>
            ))}
          </Card>
        </ScrollContent>
      )}
    </Screen>
  );
}
