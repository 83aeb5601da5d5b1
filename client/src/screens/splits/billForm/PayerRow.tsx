import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { Icon } from "../../../components/icons/Icon";
import { DateDialog } from "../../../components/inputs/DateTimeFields";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";
import { useDayName } from "../../../hooks/useDayName";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useToday } from "../../../hooks/useNow";
import { useGroup } from "../GroupProvider";
import { PersonAvatar } from "../PersonAvatar";
import { usePersonMenu } from "../usePersonMenu";
import type { BillFormControl } from "./useBillForm";

/** Who paid, and when. */
export function PayerRow({ control }: { control: BillFormControl }) {
  const { t } = useTranslation("splits");
  const showPersonMenu = usePersonMenu();
  const getDayName = useDayName();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const { field: payerField } = useController({ control, name: "payerId" });
  const { field: dateField } = useController({ control, name: "date" });
  const [isPickingDate, setIsPickingDate] = useState(false);
  const payer = useGroup().getPerson(payerField.value);

  return (
    <>
      <ListCard>
        <ListRow
          title={t(payer.isCurrentUser ? "bill.paidByYou" : "bill.paidByOther", {
            name: payer.shortName,
          })}
          leading={!isNarrow && <PersonAvatar person={payer} />}
          trailing={<Icon name="chevron-down" size={22} color="text-muted" />}
          action={
            <Chip
              isOnSurface
              icon="calendar-outline"
              label={getDayName(dateField.value)}
              onPress={() => setIsPickingDate(true)}
            />
          }
          onPress={() => showPersonMenu(t("bill.whoPaid"), payer.id, payerField.onChange)}
        />
      </ListCard>
      {isPickingDate && (
        <DateDialog
          title={t("bill.date")}
          initialDate={dateField.value}
          maximumDate={today}
          onConfirm={dateField.onChange}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
