import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useSafetyActions } from "../../hooks/useSafetyActions";
import { useBlockedUsers } from "./useBlockedUsers";

/** Offers the blocker to unblock, and tells the blocked user nothing about the block. */
export function HiddenProfile({ userId }: { userId: string }) {
  const { t } = useTranslation("people");
  const { unblockUser } = useSafetyActions();
  const block = useBlockedUsers().blockedUsers.find(({ blockedId }) => blockedId === userId);

  if (!block) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t("profile.unavailable.title")}
        message={t("profile.unavailable.message")}
      />
    );
  }
  return (
    <EmptyState
      icon="account-cancel-outline"
      title={t("profile.blocked.title", { name: block.displayName })}
      message={t("profile.blocked.message")}
    >
      <Button
        variant="secondary"
        label={t("unblock.confirm")}
        onPress={() => unblockUser(userId, block.displayName)}
      />
    </EmptyState>
  );
}
