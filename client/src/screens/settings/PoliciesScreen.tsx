import { policyNameSchema, type PolicyName } from "@quadmate/common/support/policyName";
import { useTranslation } from "react-i18next";
import { Icon, type IconName } from "../../components/icons/Icon";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SummaryCard } from "../../components/layout/SummaryCard";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useOpenPolicy } from "../../hooks/useOpenPolicy";

const POLICY_ICONS: Record<PolicyName, IconName> = {
  privacy: "lock-outline",
  terms: "file-document-outline",
  community: "account-group-outline",
};

export function PoliciesScreen() {
  const { t } = useTranslation("settings");
  const openPolicy = useOpenPolicy();

  return (
    <Screen title={t("policies.title")}>
      <StatusBanner offlineMessage={t("policies.offline")} />
      <ScrollContent>
        <SummaryCard
          header={<Icon name="shield-check-outline" size={32} color="hero-success" />}
          title={t("policies.headline")}
          message={t("policies.summary")}
        />
        <ListCard>
          {policyNameSchema.options.map((name) => (
            <ListRow
              key={name}
              role="link"
              icon={POLICY_ICONS[name]}
              title={t(`policies.${name}.title`)}
              subtitle={t(`policies.${name}.subtitle`)}
              trailing={<Icon name="open-in-new" size={20} color="text-muted" />}
              onPress={() => openPolicy(name)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
