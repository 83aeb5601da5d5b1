import type { Attendance, AttendanceCounts } from "@quadmate/common/attendance/calculateAttendance";
import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import {
  listProjectionSteps,
  projectAttendance,
} from "@quadmate/common/attendance/projectAttendance";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineChart } from "../../components/charts/LineChart";
import { Icon } from "../../components/icons/Icon";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";

const RESULT_STYLES = {
  empty: { tone: "neutral", icon: "information-outline", color: "text-muted" },
  pass: { tone: "success", icon: "check-circle", color: "success" },
  fail: { tone: "danger", icon: "alert-circle", color: "danger" },
} as const;

function getResultKind({ status, meetsTarget }: Attendance): keyof typeof RESULT_STYLES {
  if (status === "empty") return "empty";
  return meetsTarget ? "pass" : "fail";
}

interface SimulationResultProps {
  attendance: Attendance;
  plan: AttendanceCounts;
  remainingCount: number;
}

export function SimulationResult({ attendance, plan, remainingCount }: SimulationResultProps) {
  const { t } = useTranslation("attendance");
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { targetPct } = attendance;
  const projected = projectAttendance(attendance, plan);
  const classCount = plan.attendedCount + plan.skippedCount;
  const from = formatPercentage(attendance.percentage);
  const to = formatPercentage(projected.percentage);
  const steps = classCount > 0 ? listProjectionSteps(attendance, plan) : [attendance, attendance];
  const points = steps.map(({ percentage, meetsTarget }) => ({
    value: percentage ?? targetPct,
    label: formatPercentage(percentage),
    color: meetsTarget ? undefined : colors.danger,
  }));

  return (
    <Card className="gap-2">
      <View className="flex-row items-center">
        <Figure label={t("simulator.now")} value={from} color="text-muted" />
        <Icon name="arrow-right" color="text-muted" />
        <Figure
          label={t("simulator.after", { count: classCount })}
          value={to}
          color={RESULT_STYLES[getResultKind(projected)].color}
        />
      </View>
      <LineChart
        points={points}
        height={isNarrow ? 88 : 140}
        color={colors.accent}
        labelColor={colors.text}
        mutedColor={colors["text-muted"]}
        threshold={{ value: targetPct, label: t("target.value", { targetPct }) }}
        accessibilityLabel={t("simulator.chartLabel", { from, to })}
      />
      <TargetResult projected={projected} remainingCount={remainingCount - classCount} />
    </Card>
  );
}

function Figure({ label, value, color }: { label: string; value: string; color: ColorName }) {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="small" color="text-muted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

function TargetResult({
  projected,
  remainingCount,
}: {
  projected: Attendance;
  remainingCount: number;
}) {
  const { t } = useTranslation("attendance");
  const { targetPct, status, requiredCount, skippableCount } = projected;
  const resultKind = getResultKind(projected);
  const { tone, icon } = RESULT_STYLES[resultKind];
  const { soft, strong } = useTheme().tones[tone];
  const count = requiredCount || skippableCount;
  const isTermTooShort = status === "belowTarget" && count > remainingCount;

  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-control p-3"
      style={{ backgroundColor: soft }}
    >
      <Icon name={icon} tint={strong} />
      <View className="flex-1">
        <Text bold tint={strong}>
          {t(`simulator.results.${resultKind}`, { targetPct })}
        </Text>
        <Text variant="small" tint={strong}>
          {isTermTooShort
            ? t("simulator.cannotRecover")
            : t(`simulator.advice.${status}`, { count })}
        </Text>
      </View>
    </View>
  );
}
