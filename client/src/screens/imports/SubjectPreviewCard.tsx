import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { SubjectIcon } from "../../components/icons/SubjectIcon";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { CheckRow } from "../../components/lists/SelectionRows";
import type { SelectIds } from "./selectIds";
import { SeriesRow, type PreviewSeries } from "./SeriesRow";

const COLLAPSED_SERIES_COUNT = 4;

interface SubjectPreviewCardProps {
  subject: Pick<Subject, "name" | "colorIndex" | "iconName">;
  detail: string;
  series: readonly PreviewSeries[];
  selectedIds: ReadonlySet<string>;
  onSelect: SelectIds;
  onEdit?: () => void;
}

/** A subject and its class times, each of which can be unticked. */
export function SubjectPreviewCard({
  subject,
  detail,
  series,
  selectedIds,
  onSelect,
  onEdit,
}: SubjectPreviewCardProps) {
  const { t } = useTranslation("imports");
  // Holds a name instead of a flag, because the list recycles this component for other subjects.
  const [expandedName, setExpandedName] = useState<string>();
  const visibleSeries =
    expandedName === subject.name ? series : series.slice(0, COLLAPSED_SERIES_COUNT);
  const hiddenCount = series.length - visibleSeries.length;
  const selectableIds = series.filter(({ isStored }) => !isStored).map(({ id }) => id);
  const headerProps = {
    title: subject.name,
    subtitle: detail,
    leading: <SubjectIcon subject={subject} />,
  };

  if (selectableIds.length === 0) {
    return (
      <ListCard>
        <ListRow {...headerProps} trailing={<Badge tone="success" label={t("preview.stored")} />} />
      </ListCard>
    );
  }

  return (
    <ListCard>
      <CheckRow
        {...headerProps}
        isChecked={selectableIds.some((id) => selectedIds.has(id))}
        onChange={(isSelected) => onSelect(selectableIds, isSelected)}
      />
      {visibleSeries.map((item) => (
        <SeriesRow
          key={item.id}
          series={item}
          colorIndex={subject.colorIndex}
          isSelected={selectedIds.has(item.id)}
          onChange={(isSelected) => onSelect([item.id], isSelected)}
        />
      ))}
      {(hiddenCount > 0 || onEdit) && (
        <View className="flex-row flex-wrap justify-around">
          {hiddenCount > 0 && (
            <Button
              variant="link"
              label={t("preview.showMore", { count: hiddenCount })}
              onPress={() => setExpandedName(subject.name)}
            />
          )}
          {onEdit && (
            <Button
              variant="link"
              label={t("edit.open")}
              accessibilityLabel={t("edit.openLabel", { name: subject.name })}
              onPress={onEdit}
            />
          )}
        </View>
      )}
    </ListCard>
  );
}
