import type { Decision } from "@quadmate/common/moderation/decision";
import { rankReasons, type ReportGroup } from "@quadmate/common/moderation/groupReports";
import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useSession } from "../../providers/SessionProvider";
import { PenaltySheet, type PenaltyAction } from "./PenaltySheet";

interface DecisionButtonsProps {
  group: ReportGroup;
  account: ModeratedAccount | null | undefined;
}

export function DecisionButtons({ group, account }: DecisionButtonsProps) {
  const { t } = useTranslation("moderation");
  const { backend } = useSession();
  const isConnected = useIsConnected();
  const isNarrow = useIsNarrowLayout();
  const [penaltyAction, setPenaltyAction] = useState<PenaltyAction | null>(null);
  const { id: reportId, targetType } = group.firstReport;
  const [mainReason = "other"] = rankReasons(group);

  const [submitDecision, isSubmitting] = useAsyncAction(async (decision: Decision) => {
    await backend.callApi("resolveReport", { reportId, decision });
    setPenaltyAction(null);
    showToast({ message: t(`outcomes.${decision.action}`) });
  });

  const buttonProps = { isCompact: true, className: "flex-1" };
  const canPenalize = isConnected && !isSubmitting && Boolean(account);
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          {...buttonProps}
          variant="neutral"
          label={t("decisions.dismiss.label")}
          isDisabled={!isConnected}
          isLoading={isSubmitting && penaltyAction === null}
          onPress={() => submitDecision({ action: "dismiss", reason: mainReason })}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          label={t(isNarrow ? "decisions.remove.shortLabel" : "decisions.remove.label")}
          isDisabled={!canPenalize}
          onPress={() => setPenaltyAction("remove")}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          {...buttonProps}
          variant="warning"
          label={t("decisions.suspend.label")}
          isDisabled={!canPenalize || account?.status === "banned"}
          onPress={() => setPenaltyAction("suspend")}
        />
        <Button
          {...buttonProps}
          variant="danger"
          label={t("decisions.ban.label")}
          isDisabled={!canPenalize}
          onPress={() => setPenaltyAction("ban")}
        />
      </View>
      {penaltyAction !== null && account && (
        <PenaltySheet
          action={penaltyAction}
          targetType={targetType}
          displayName={account.displayName}
          initialReason={mainReason}
          isSubmitting={isSubmitting}
          onSubmit={submitDecision}
          onClose={() => setPenaltyAction(null)}
        />
      )}
    </View>
  );
}
