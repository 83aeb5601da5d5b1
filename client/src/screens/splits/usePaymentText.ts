import type { Payment } from "@quadmate/common/splits/splitGroup";
import { useTranslation } from "react-i18next";
import { useGroup } from "./GroupProvider";

/** Returns a function that words a payment: "Jon pays you" if due, "Jon paid you" if made. */
export function usePaymentText(): (payment: Payment, state: "due" | "made") => string {
  const { t } = useTranslation("splits");
  const { ownParticipant, getPerson } = useGroup();

  return ({ fromId, toId }, state) => {
    const names = { from: getPerson(fromId).shortName, to: getPerson(toId).shortName };
    if (fromId === ownParticipant.id) return t(`payment.${state}.fromMe`, names);
    if (toId === ownParticipant.id) return t(`payment.${state}.toMe`, names);
    return t(`payment.${state}.others`, names);
  };
}
