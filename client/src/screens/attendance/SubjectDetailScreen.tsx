import type { HistoryEntry } from "@quadmate/common/attendance/listClassHistory";
import { useTranslation } from "react-i18next";
import { MarkBadge } from "../../components/attendance/MarkBadge";
import { IconButton } from "../../components/buttons/IconButton";
import { Icon } from "../../components/icons/Icon";
import { Screen } from "../../components/layout/Screen";
import { ListCard, ListCell } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { VirtualList } from "../../components/lists/VirtualList";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useDescribeClass } from "../../hooks/useDescribeClass";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { MissingSubjectScreen } from "./MissingSubjectScreen";
import { SubjectOverview } from "./SubjectOverview";
import { useClassHistory } from "./useClassHistory";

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
      <VirtualList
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

function HistoryRow({ target, value, slot }: HistoryEntry) {
  const { t } = useTranslation("attendance");
  const { formatDate } = useLocale();
  const describeClass = useDescribeClass();
  const { showMenu } = useDialogs();
  const { listMarkMenuItems } = useClassMarking();

  return (
    <ListRow
      title={formatDate(target.date)}
      subtitle={
        slot
          ? describeClass({ ...slot, attendanceWeight: target.attendanceWeight })
          : t("subject.classRemoved")
      }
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
