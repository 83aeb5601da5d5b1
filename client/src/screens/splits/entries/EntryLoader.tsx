import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadingFallback } from "../../../components/feedback/LoadingFallback";
import { MissingRecordScreen } from "../../../components/feedback/MissingRecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { useSession } from "../../../providers/SessionProvider";
import {
  mergePendingChanges,
  type ListedEntry,
} from "../../../services/splits/mergePendingChanges";
import {
  createSplitEntriesQuery,
  createSplitEntryQuery,
  ENTRY_PAGE_SIZE,
} from "../../../services/splits/splitQueries";
import { SummarySkeleton } from "../../money/SummarySkeleton";
import { useGroup } from "../GroupProvider";
import { useEntryChanges } from "../useEntryChanges";

interface EntryLoaderProps {
  entryId: string;
  renderEntry: (listedEntry: ListedEntry) => ReactNode;
}

/** Renders a screen once its entry is known. The group's first page serves it offline. */
export function EntryLoader({ entryId, renderEntry }: EntryLoaderProps) {
  const { t } = useTranslation("splits");
  const session = useSession();
  const { group, ownParticipant } = useGroup();
  const { items } = useEntryChanges();
  const firstPage = useLiveQuery(createSplitEntriesQuery(session, group.id, ENTRY_PAGE_SIZE));
  const query = useLiveQuery(createSplitEntryQuery(session, group.id, entryId));

  const storedEntry = query.data ?? firstPage.data?.find(({ id }) => id === entryId);
  const listedEntry = mergePendingChanges(
    storedEntry ? [storedEntry] : [],
    items,
    ownParticipant.id,
  ).find(({ id }) => id === entryId);
  if (listedEntry) return renderEntry(listedEntry);

  if (query.data === null) {
    return (
      <MissingRecordScreen
        icon="receipt-text-remove-outline"
        title={t("entry.missingTitle")}
        message={t("entry.missingMessage")}
      />
    );
  }
  return (
    <Screen title={group.name}>
      <ScrollContent>
        <LoadingFallback query={query}>
          <SummarySkeleton />
        </LoadingFallback>
      </ScrollContent>
    </Screen>
  );
}
