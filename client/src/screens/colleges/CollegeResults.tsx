import type { College } from "@quadmate/common/colleges/college";
import { COLLEGE_PAGE_SIZE } from "@quadmate/common/colleges/collegeSearch";
import { getCountryName } from "@quadmate/common/colleges/countries";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { ListCell } from "../../components/lists/ListCard";
import { VirtualList, type VirtualListRef } from "../../components/lists/VirtualList";
import { useIsOnline } from "../../providers/ServicesProvider";
import { CollegeRow } from "./CollegeRow";
import type { CollegeDirectory } from "./useCollegeDirectory";
import { useCollegeSearch } from "./useCollegeSearch";

interface CollegeResultsProps {
  directory: CollegeDirectory;
  query: string;
  country: string | undefined;
  selectedId: string | undefined;
  onSelect: (college: College) => void;
}

export function CollegeResults({ directory, query, country, ...props }: CollegeResultsProps) {
  const { t } = useTranslation("account");
  const isOnline = useIsOnline();
  const { colleges, addedSearch } = useCollegeSearch(directory, query, country);
  const listRef = useRef<VirtualListRef<College>>(null);
  const [pageCount, setPageCount] = useState(1);
  const visibleColleges = colleges.slice(0, pageCount * COLLEGE_PAGE_SIZE);

  useEffect(() => {
    setPageCount(1);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [country, query]);

  function showNextPage() {
    if (visibleColleges.length < colleges.length) setPageCount(pageCount + 1);
  }

  return (
    <>
      {(!isOnline || addedSearch.hasFailed) && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t(isOnline ? "college.addedUnavailable" : "college.offline")}
          action={isOnline ? { label: t("college.retry"), onPress: addedSearch.retry } : undefined}
          className="mx-4 mb-2"
        />
      )}
      <VirtualList
        ref={listRef}
        data={visibleColleges}
        keyExtractor={(college) => college.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === visibleColleges.length - 1}>
            <CollegeRow
              college={item}
              isSelected={item.id === props.selectedId}
              matchesEmail={item.id === directory.emailCollegeId}
              onSelect={props.onSelect}
            />
          </ListCell>
        )}
        ListEmptyComponent={
          addedSearch.isLoading ? <ListSkeleton rowCount={2} /> : <NoMatch country={country} />
        }
        onEndReached={showNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
    </>
  );
}

function NoMatch({ country }: { country: string | undefined }) {
  const { t } = useTranslation("account");
  const message = country
    ? t("college.noMatchInCountry", { country: getCountryName(country) })
    : t("college.noMatchMessage");
  return <EmptyState icon="bank-plus" title={t("college.noMatchTitle")} message={message} />;
}
