import type { GradeSummary } from "@quadmate/common/grades/summarizeGrades";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineChart } from "../../components/charts/LineChart";
import { Icon } from "../../components/icons/Icon";
import { HeroCard } from "../../components/layout/Card";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";
import { abbreviateTerm } from "./abbreviateTerm";
import { useGradeFormatter } from "./useGradeFormatter";

const CHART_HEIGHT = 124;

export function CgpaCard({ summary, scaleMax }: { summary: GradeSummary; scaleMax: number }) {
  const { t } = useTranslation("grades");
  const { formatGpa, formatCredits, formatNumber } = useGradeFormatter();

  return (
    <HeroCard className="gap-1">
      <View className="flex-row items-start gap-2">
        <View accessible className="flex-1">
          <Text variant="small" color="on-hero-muted">
            {joinDetails(t("cgpa"), formatCredits(summary.gradedCredits))}
          </Text>
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="display" color="on-hero">
              {formatGpa(summary.cgpa)}
            </Text>
            <Text variant="heading" color="on-hero-muted">{`/ ${formatNumber(scaleMax)}`}</Text>
          </View>
        </View>
        {summary.cgpaChange ? <ChangeBadge change={summary.cgpaChange} /> : null}
      </View>
      <GpaChart terms={summary.terms} />
    </HeroCard>
  );
}

function ChangeBadge({ change }: { change: number }) {
  const { t } = useTranslation("grades");
  const magnitude = useGradeFormatter().formatGpa(Math.abs(change));
  const color = change > 0 ? "hero-success" : "hero-warning";

  return (
    <View
      accessible
      role="img"
      aria-label={t(change > 0 ? "increase" : "decrease", { change: magnitude })}
      className="flex-row items-center gap-1 rounded-full bg-white/15 px-2.5 py-1"
    >
      <Icon name={change > 0 ? "trending-up" : "trending-down"} size={14} color={color} />
      <Text variant="caption" bold color={color}>
        {magnitude}
      </Text>
    </View>
  );
}

function GpaChart({ terms }: Pick<GradeSummary, "terms">) {
  const { t } = useTranslation("grades");
  const { colors } = useTheme();
  const { formatGpa } = useGradeFormatter();
  const points = terms.flatMap(({ name, gpa }) =>
    gpa === null
      ? []
      : { name, value: gpa, label: formatGpa(gpa), axisLabel: abbreviateTerm(name) },
  );

  if (points.length < 2) {
    return (
      <Text variant="small" color="on-hero-muted">
        {t("chartHint")}
      </Text>
    );
  }
  return (
    <LineChart
      hasArea
      points={points}
      height={CHART_HEIGHT}
      color={colors["hero-success"]}
      labelColor={colors["on-hero"]}
      mutedColor={colors["on-hero-muted"]}
      accessibilityLabel={t("chartLabel", {
        values: points.map(({ name, label }) => `${name} ${label}`).join(", "),
      })}
    />
  );
}
