import type { Decision } from "@quadmate/common/moderation/decision";
import {
  reportReasonSchema,
  type Report,
  type ReportAction,
  type ReportReason,
} from "@quadmate/common/moderation/report";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Chip } from "../../components/buttons/Chip";
import { Field } from "../../components/inputs/Field";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { Sheet } from "../../components/sheets/Sheet";

const SUSPENSION_DAY_COUNTS = [1, 3, 7, 30];
const DEFAULT_DAY_COUNT = 7;

export type PenaltyAction = Exclude<ReportAction, "dismiss">;

interface PenaltySheetProps {
  action: PenaltyAction;
  targetType: Report["targetType"];
  displayName: string;
  initialReason: ReportReason;
  isSubmitting: boolean;
  onSubmit: (decision: Decision) => void;
  onClose: () => void;
}

/** Says what an action does, and takes its reason and, for a suspension, its length. */
export function PenaltySheet({ action, targetType, onClose, ...props }: PenaltySheetProps) {
  const { t } = useTranslation(["moderation", "common"]);
  const [reason, setReason] = useState(props.initialReason);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);

  return (
    <Sheet
      title={t(`decisions.${action}.title`, { name: props.displayName })}
      message={t(
        `decisions.${action}.${targetType === "user" ? "profileMessage" : "contentMessage"}`,
      )}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={t(`decisions.${action}.confirm`)}
            isLoading={props.isSubmitting}
            onPress={() =>
              props.onSubmit(
                action === "suspend" ? { action, reason, dayCount } : { action, reason },
              )
            }
          />
          <Button variant="neutral" label={t("common:actions.cancel")} onPress={onClose} />
        </>
      }
    >
      {action === "suspend" && (
        <Field label={t("penalty.length")}>
          <SegmentedControl
            options={SUSPENSION_DAY_COUNTS.map((count) => ({
              value: count,
              label: t("penalty.dayCount", { count }),
            }))}
            value={dayCount}
            onChange={setDayCount}
          />
        </Field>
      )}
      <Field label={t(action === "suspend" ? "penalty.shownReason" : "penalty.reason")}>
        <View className="flex-row flex-wrap gap-x-2">
          {reportReasonSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
