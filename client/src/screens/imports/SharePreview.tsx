import { hasChanges } from "@quadmate/common/records/diffRecords";
import type { SharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { VirtualList } from "../../components/lists/VirtualList";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { ImportSummary } from "./ImportSummary";
import { SubjectPreviewCard } from "./SubjectPreviewCard";
import { useApplyImport } from "./useApplyImport";
import { useShareImport } from "./useShareImport";

export function SharePreview({ shared }: { shared: SharedTimetable }) {
  const { t } = useTranslation(["imports", "common"]);
  const { target, subjects, selectedIds, selectIds, changes } = useShareImport(shared);
  const applyImport = useApplyImport();

  const allSeries = subjects.flatMap(({ series }) => series);
  const isComplete = allSeries.every(({ isStored }) => isStored);
  const selectedPatterns = subjects.flatMap(({ series, colorIndex }) =>
    series
      .filter(({ id }) => selectedIds.has(id))
      .flatMap(({ patterns }) => patterns.map((pattern) => ({ ...pattern, colorIndex }))),
  );

  function describeAdditions(): string {
    if (isComplete) return t("preview.nothingNew");
    const subjectCount = changes.subjects?.save?.length ?? 0;
    if (subjectCount > 0) return t("preview.subjectCount", { count: subjectCount });
    const addedSeries = allSeries.filter(({ id, isStored }) => selectedIds.has(id) && !isStored);
    return t("preview.seriesCount", { count: addedSeries.length });
  }
  const headline = describeAdditions();

  return (
    <Screen
      title={t("preview.title")}
      footer={
        <Button
          label={t(isComplete ? "common:actions.done" : "preview.add")}
          isDisabled={!hasChanges(changes) && !isComplete}
          onPress={() => applyImport(changes, t("preview.added", { summary: headline }))}
        />
      }
    >
      <VirtualList
        data={subjects}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ImportSummary
              sourceName={shared.term.name}
              headline={headline}
              patterns={selectedPatterns}
              target={target}
            />
            <Text variant="small" color="text-muted" className="px-1.5">
              {t(isComplete ? "preview.nothingNewHint" : "preview.hint")}
            </Text>
          </View>
        }
        renderItem={({ item }) => (
          <View className="pb-3">
            <SubjectPreviewCard
              subject={item}
              detail={joinDetails(
                item.code,
                item.section && t("preview.section", { section: item.section }),
              )}
              series={item.series}
              selectedIds={selectedIds}
              onSelect={selectIds}
            />
          </View>
        )}
      />
    </Screen>
  );
}
