import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback/Banner";
import { ListCard } from "../../../components/lists/ListCard";
import { SwitchRow } from "../../../components/lists/SelectionRows";
import { useOutboxItems } from "../../../hooks/useOutboxItems";
import { useSession } from "../../../providers/SessionProvider";
import {
  countsInBudgetHandler,
  enqueueGroupItem,
} from "../../../services/splits/splitOutboxHandlers";
import { getFailureMessage } from "../../../translations/getErrorMessage";
import { useGroup } from "../GroupProvider";

export function BudgetSwitch() {
  const { t } = useTranslation("splits");
  const session = useSession();
  const { group, ownParticipant } = useGroup();
  const items = useOutboxItems(countsInBudgetHandler, group.id);
  const queuedItem = items.filter(({ failure }) => !failure).at(-1);
  const failedItem = items.find(({ failure }) => failure);

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t("settings.countsInBudget")}
          subtitle={t("settings.countsInBudgetHint")}
          isChecked={queuedItem?.payload ?? ownParticipant.countsInBudget}
          onChange={(value) => enqueueGroupItem(session, countsInBudgetHandler, group.id, value)}
        />
      </ListCard>
      {failedItem?.failure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t("entry.failed")}
          message={getFailureMessage(failedItem.failure)}
          action={{
            label: t("entry.discard"),
            onPress: () => session.outbox.discardItem(failedItem.id),
          }}
        />
      )}
    </>
  );
}
