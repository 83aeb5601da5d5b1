import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { showToast } from "../../components/feedback/showToast";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ProfileHero } from "../../components/people/ProfileHero";
import { ProfileSkeleton } from "../../components/people/ProfileSkeleton";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useRequest } from "../../hooks/useRequest";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { AuditLog } from "./AuditLog";

const STATUS_TONES = { active: "success", suspended: "warning", banned: "danger" } as const;

/** An account's status and the actions taken on it. */
export function ModeratedAccountScreen({ route }: ScreenProps<"ModeratedAccount">) {
  const { userId } = route.params;
  const { t } = useTranslation("moderation");
  const { backend } = useSession();
  const { data, error, retry } = useRequest(userId, () =>
    backend.callApi("listModeratedAccounts", { userIds: [userId] }),
  );
  const account = data?.[0];

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!data) return <ProfileSkeleton />;
    return (
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title={t("deletedUser")}
        message={t("account.deleted")}
      />
    );
  }

  return (
    <Screen
      title={t("account.title")}
      footer={
        account &&
        account.status !== "active" && <ReinstateButton account={account} onSettled={retry} />
      }
    >
      {account ? (
        <AuditLog targetUserId={userId} header={<AccountHeader account={account} />} />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
}

function AccountHeader({ account }: { account: ModeratedAccount }) {
  const { t } = useTranslation("moderation");
  const { formatDate } = useLocale();
  const statusLabel =
    account.suspendedUntil === null
      ? t(`account.statuses.${account.status}`)
      : t("account.suspendedUntil", { date: formatDate(account.suspendedUntil) });

  return (
    <View className="gap-3 pb-3">
      <ProfileHero person={account}>
        <Badge tone={STATUS_TONES[account.status]} label={statusLabel} />
      </ProfileHero>
      <SectionHeader
        title={t("account.history")}
        trailing={
          <Text variant="small" color="text-muted">
            {t("account.joinedOn", { date: formatDate(account.createdAt, "shortWithYear") })}
          </Text>
        }
      />
    </View>
  );
}

function ReinstateButton({
  account,
  onSettled,
}: {
  account: ModeratedAccount;
  onSettled: () => void;
}) {
  const { t } = useTranslation("moderation");
  const { backend } = useSession();
  const { confirmAction } = useDialogs();

  const [reinstateUser, isReinstating] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("reinstate.title", { name: account.displayName }),
      message: t("reinstate.message"),
      confirmLabel: t("reinstate.confirm"),
    });
    if (!isConfirmed) return;
    await backend.callApi("reinstateUser", { userId: account.id }).finally(onSettled);
    showToast({ message: t("outcomes.reinstate") });
  });

  return (
    <Button
      icon="account-check-outline"
      label={t("reinstate.label")}
      isLoading={isReinstating}
      onPress={reinstateUser}
    />
  );
}
