import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/showToast";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useSession } from "../../providers/SessionProvider";
import type { OutboxKind } from "../../services/outbox/outboxItem";
import { blockOutboxHandler } from "../../services/people/blocks";
import { reportOutboxHandler } from "../../services/people/reports";
import { getFailureMessage } from "../../translations/getErrorMessage";

/** These refusals are final, so the item is explained once and discarded instead of retried. */
function useRefusalToast(kind: OutboxKind<unknown>, title: string): void {
  const { outbox } = useSession();
  const items = useOutboxItems(kind);

  useEffect(() => {
    for (const { id, failure } of items) {
      if (!failure) continue;
      showToast({ title, message: getFailureMessage(failure), icon: "alert-circle-outline" });
      void outbox.discardItem(id);
    }
  }, [items, outbox, title]);
}

export function PeopleEffects() {
  const { t } = useTranslation("people");
  useRefusalToast(reportOutboxHandler, t("refused.report"));
  useRefusalToast(blockOutboxHandler, t("refused.block"));
  return null;
}
