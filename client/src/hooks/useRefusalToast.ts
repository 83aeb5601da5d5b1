import { useEffect } from "react";
import { showToast } from "../components/feedback/showToast";
import { useSession } from "../providers/SessionProvider";
import type { OutboxKind } from "../services/outbox/outboxItem";
import { getFailureMessage } from "../translations/getErrorMessage";
import { useOutboxItems } from "./useOutboxItems";

/**
 * Explains each refused item of `kind` once and discards it. An item that met a server error can
 * still succeed, so it stays for the status banner to offer a retry.
 */
export function useRefusalToast(kind: OutboxKind<unknown>, title?: string): void {
  const { outbox } = useSession();
  const items = useOutboxItems(kind);

  useEffect(() => {
    for (const { id, failure } of items) {
      if (!failure || failure.reason === "serverError") continue;
      showToast({ title, message: getFailureMessage(failure), icon: "alert-circle-outline" });
      void outbox.discardItem(id);
    }
  }, [items, outbox, title]);
}
