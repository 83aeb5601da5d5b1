import { listClassHistory, type HistoryEntry } from "@quadmate/common/attendance/listClassHistory";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { MarkBadge } from "../../components/attendance/MarkBadge";
import { IconButton } from "../../components/buttons/IconButton";
import { Icon } from "../../components/icons/Icon";
import { Screen } from "../../components/layout/Screen";
import { ListCard, ListCell } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useToday } from "../../hooks/useNow";
import { useRecord, useRecordGroup } from "../../hooks/useRecords";
import { useAllClasses } from "../../hooks/useUnmarkedClasses";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { MissingSubjectScreen } from "./MissingSubjectScreen";
import { SubjectOverview } from "./SubjectOverview";

export function SubjectDetailScreen({ route, navigation }: ScreenProps<"SubjectDetail">) {
  const { subjectId } = route.params;
  const { t } = useTranslation("attendance");
  const subject = useRecord("subjects", subjectId);
  const history = useClassHistory(subjectId);
  if (!subject) return <MissingSubjectScreen />;

  return (
    <Screen
      title={subject.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t("subject.edit")}
          onPress={() => navigation.navigate("SubjectForm", { subjectId })}
        />
      }
    >
      <FlashList
        data={history}
        keyExtractor={({ target }) => target.id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<SubjectOverview subject={subject} />}
        ListEmptyComponent={
          <ListCard>
            <ListRow
              icon="history"
              title={t("subject.noHistory")}
              subtitle={t("subject.noHistoryMessage")}
            />
          </ListCard>
        }
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === history.length - 1}>
            <HistoryRow {...item} />
          </ListCell>
        )}
      />
    </Screen>
  );
}

function useClassHistory(subjectId: string): HistoryEntry[] {
  const today = useToday();
  const classes = useAllClasses(useRecordGroup("classSlots", subjectId));
  const marks = useRecordGroup("attendanceMarks", subjectId);
  return listClassHistory(
    classes.filter(({ date }) => date <= today),
    marks,
  );
}

function HistoryRow({ target, value, slot }: HistoryEntry) {
  const { t } = useTranslation("attendance");
  const { formatDate, formatTimeRange } = useLocale();
  const { showMenu } = useDialogs();
  const { listMarkMenuItems } = useClassMarking();
  const details = joinDetails(
    slot && formatTimeRange(slot.start, slot.end),
    slot?.room,
    target.attendanceWeight > 1 && t("weight", { count: target.attendanceWeight }),
  );

  return (
    <ListRow
      title={formatDate(target.date)}
      subtitle={details}
      trailing={
        <>
          <MarkBadge value={value} />
          <Icon name="chevron-right" size={22} color="text-muted" />
        </>
      }
      onPress={() =>
        showMenu({ title: formatDate(target.date, "long"), items: listMarkMenuItems(target) })
      }
    />
  );
}
