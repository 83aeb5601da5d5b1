import type { SubjectDraft } from "@quadmate/common/calendar/createSubjectDrafts";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "../../components/text/joinDetails";
import type { SelectIds } from "./selectIds";
import { SubjectPreviewCard } from "./SubjectPreviewCard";

interface SubjectDraftCardProps {
  draft: SubjectDraft;
  selectedIds: ReadonlySet<string>;
  onSelect: SelectIds;
  onEdit: () => void;
}

export function SubjectDraftCard({ draft, onEdit, ...cardProps }: SubjectDraftCardProps) {
  const { t } = useTranslation("imports");
  const isMerged = draft.groups.length > 1;
  const series = draft.groups.flatMap((group) =>
    group.series.map((item) => ({ ...item, title: isMerged ? group.title : undefined })),
  );
  const detail = joinDetails(
    series.length > 1 &&
      t("preview.classCount", { count: series.flatMap(({ meetings }) => meetings).length }),
    draft.storedSubject && t("calendar.updatesSubject"),
  );

  return (
    <View className="pb-3">
      <SubjectPreviewCard
        subject={draft}
        detail={detail}
        series={series}
        onEdit={draft.selectedGroups.length > 0 ? onEdit : undefined}
        {...cardProps}
      />
    </View>
  );
}
