import { findActiveTerm } from "@quadmate/common/timetable/findActiveTerm";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routes/routeParams";
import { CurrentTermCard } from "./CurrentTermCard";

export function TermsScreen({ navigation }: ScreenProps<"Terms">) {
  const { t } = useTranslation("timetable");
  const formatDateRange = useFormatDateRange();
  const terms = useRecords("terms");
  const isLoading = useIsFirstPullPending("terms");
  const currentTerm = findActiveTerm(terms);
  const pastTerms = terms
    .filter((term) => term !== currentTerm)
    .sort((left, right) => right.startDate.localeCompare(left.startDate));

  if (isLoading && terms.length === 0) {
    return (
      <Screen title={t("terms.title")}>
        <ScrollContent>
          <ListSkeleton rowCount={2} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("terms.title")}
      footer={
        <Button
          label={t(currentTerm ? "terms.startNew" : "terms.setDates")}
          onPress={() => navigation.navigate("TermForm")}
        />
      }
    >
      <ScrollContent>
        {currentTerm ? (
          <CurrentTermCard
            term={currentTerm}
            onEdit={() => navigation.navigate("TermForm", { termId: currentTerm.id })}
          />
        ) : (
          <EmptyState
            icon="calendar-range"
            title={t("terms.emptyTitle")}
            message={t("terms.emptyMessage")}
          />
        )}
        {pastTerms.length > 0 && (
          <ListCard title={t("terms.archived")}>
            {pastTerms.map((term) => (
              <ListRow
                key={term.id}
                icon="archive-outline"
                title={term.name}
                subtitle={formatDateRange(term, "shortWithYear")}
                onPress={() => navigation.navigate("PastTerm", { termId: term.id })}
              />
            ))}
          </ListCard>
        )}
        {currentTerm && (
          <Text variant="small" color="text-muted" className="px-1.5">
            {t("terms.archiveHint")}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}
