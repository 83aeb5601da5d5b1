import type { ImportTarget } from "@quadmate/common/imports/importTarget";
import { getPatternRange } from "@quadmate/common/imports/slotPattern";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/feedback/Banner";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { WeekThumbnail, type ColoredPattern } from "./WeekThumbnail";

interface ImportSummaryProps {
  sourceName: string;
  headline: string;
  detail?: string;
  /** The selected classes. */
  patterns: readonly ColoredPattern[];
  target: ImportTarget;
  /** False for a source without classes. */
  showsWeek?: boolean;
}

export function ImportSummary({
  patterns,
  target,
  showsWeek = true,
  ...props
}: ImportSummaryProps) {
  const { t } = useTranslation("imports");
  const formatDateRange = useFormatDateRange();
  const range = getPatternRange(patterns);
  const details = [props.detail, range && formatDateRange(range, "shortWithYear")].filter(Boolean);

  return (
    <View className="gap-3">
      <HeroCard className="gap-3">
        <View>
          <Text variant="small" bold color="on-hero-muted" numberOfLines={1}>
            {props.sourceName}
          </Text>
          <Text variant="title" color="on-hero" aria-live="polite">
            {props.headline}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="small" color="on-hero-muted">
              {detail}
            </Text>
          ))}
        </View>
        {showsWeek && <WeekThumbnail patterns={patterns} />}
      </HeroCard>
      {target.endedTerm && (
        <Banner
          tone="accent"
          icon="archive-outline"
          message={t("preview.startsNewTerm", { name: target.endedTerm.name })}
        />
      )}
    </View>
  );
}
