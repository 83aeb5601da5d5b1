import type { SplitGroup } from "@quadmate/common/splits/splitGroup";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useSession } from "../../providers/SessionProvider";
import {
  countsInBudgetHandler,
  entryChangeHandler,
} from "../../services/splits/splitOutboxHandlers";

/** Reports refused changes to groups that the user is no longer in, which no other screen shows. */
export function OrphanedChangesBanner({ groups }: { groups: SplitGroup[] }) {
  const { t } = useTranslation("splits");
  const { outbox } = useSession();
  const items = [...useOutboxItems(entryChangeHandler), ...useOutboxItems(countsInBudgetHandler)];
  const orphanedItems = items.filter(
    ({ failure, queueId }) => failure && !groups.some(({ id }) => id === queueId),
  );
  if (orphanedItems.length === 0) return null;

  function discardItems() {
    for (const { id } of orphanedItems) void outbox.discardItem(id);
  }

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t("groups.orphaned", { count: orphanedItems.length })}
      action={{ label: t("entry.discard"), onPress: discardItems }}
    />
  );
}
