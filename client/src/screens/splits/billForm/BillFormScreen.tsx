import type { Bill } from "@quadmate/common/splits/splitEntry";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import type { ScreenProps } from "../../../routes/routeParams";
import { AmountField } from "../../money/AmountField";
import { EntryLoader } from "../entries/EntryLoader";
import { GroupLoader } from "../GroupLoader";
import { BillTitleField } from "./BillTitleField";
import { PayerRow } from "./PayerRow";
import { SplitEditor } from "./SplitEditor";
import { SplitStatus } from "./SplitStatus";
import { useBillForm } from "./useBillForm";

export function BillFormScreen({ route }: ScreenProps<"BillForm">) {
  const { groupId, billId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {billId === undefined ? (
        <BillForm />
      ) : (
        <EntryLoader
          entryId={billId}
          renderEntry={({ entry }) => entry.kind === "bill" && <BillForm bill={entry} />}
        />
      )}
    </GroupLoader>
  );
}

function BillForm({ bill }: { bill?: Bill }) {
  const { t } = useTranslation(["splits", "budget"]);
  const { control, setFocus, saveBill, amount, shares, problem, isSubmitted } = useBillForm(bill);

  return (
    <Screen
      isModal
      title={t(bill ? "bill.edit" : "bill.add")}
      footer={
        <>
          {amount > 0 && (
            <SplitStatus amount={amount} problem={problem} isSubmitted={isSubmitted} />
          )}
          <Button label={t("bill.save")} onPress={saveBill} />
        </>
      }
    >
      <ScrollContent>
        <AmountField
          control={control}
          name="money"
          label={t("budget:amount.label")}
          autoFocus={!bill}
          onNext={() => setFocus("title")}
        />
        <BillTitleField control={control} />
        <PayerRow control={control} />
        <SplitEditor control={control} shares={shares} problem={problem} />
      </ScrollContent>
    </Screen>
  );
}
