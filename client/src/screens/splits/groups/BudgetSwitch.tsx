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
  const { t } = useTranslation(["splits", "common"]);
  const session = useSession();
  const { group, ownParticipant } = useGroup();
  const lastItem = useOutboxItems(countsInBudgetHandler, group.id).at(-1);
  const isQueued = lastItem?.failure === null;

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t("settings.countsInBudget")}
          subtitle={t("settings.countsInBudgetHint")}
          isChecked={isQueued ? lastItem.payload : ownParticipant.countsInBudget}
          onChange={(value) => enqueueGroupItem(session, countsInBudgetHandler, group.id, value)}
        />
      </ListCard>
      {lastItem?.failure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t("entry.failed")}
          message={getFailureMessage(lastItem.failure)}
          action={{
            label: t("common:actions.discard"),
            onPress: () => session.outbox.discardItem(lastItem.id),
          }}
        />
      )}
    </>
  );
}
