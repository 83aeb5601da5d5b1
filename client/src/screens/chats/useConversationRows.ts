import { matchesName } from "@quadmate/common/people/nameSearch";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { joinDetails } from "../../components/text/joinDetails";
import { useSession } from "../../providers/SessionProvider";
import { getDraftStore } from "../../services/chats/drafts";
import { matchesFilter, type ConversationFilter } from "./conversationFilters";
import type { ConversationRowProps } from "./ConversationRow";
import { useConversationAppearances } from "./useConversationAppearances";
import { useConversationSummaries } from "./useConversationSummaries";

/** The rows that match `filter` and `query`. A DM is listed once it has a message or a draft. */
export function useConversationRows(
  filter: ConversationFilter,
  query: string,
): ConversationRowProps[] {
  const draftIds = useStore(
    getDraftStore(useSession()),
    useShallow((drafts) => Object.keys(drafts).filter((id) => drafts[id]?.text.trim())),
  );
  const summaries = (useConversationSummaries() ?? []).filter(
    ({ conversation, preview }) =>
      conversation.type !== "dm" || preview !== null || draftIds.includes(conversation.id),
  );
  const getAppearance = useConversationAppearances(
    summaries.map(({ conversation }) => conversation),
  );

  return summaries
    .filter((summary) => matchesFilter(summary, filter))
    .map((summary) => ({ summary, appearance: getAppearance(summary.conversation) }))
    .filter(({ appearance }) =>
      matchesName(joinDetails(appearance.title, appearance.subject?.code), query),
    );
}
