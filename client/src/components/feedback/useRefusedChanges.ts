import { groupBy } from "@quadmate/common/collections/groupBy";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRecordSelector } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { getItemText } from "../../services/outbox/outboxHandlers";
import { getFailureMessage } from "../../translations/getErrorMessage";
import { copyText } from "./copyText";
import { showErrorToast } from "./showToast";

/** Refused changes of one kind. */
interface RefusalGroup {
  count: number;
  title: string;
  message: string;
  /** What the user typed, if anything. */
  text?: string;
  retry: () => void;
  discard: () => Promise<unknown>;
}

function useRecordGroups(): RefusalGroup[] {
  const { t } = useTranslation();
  const { sync } = useSession();
  const count = useRecordSelector(
    (store) => store.listUnsyncedEntries().filter(({ status }) => status === "failed").length,
  );
  if (count === 0) return [];

  return [
    {
      count,
      title: t("refusals.record", { count }),
      message: t("refusals.recordMessage"),
      retry: () => void sync.retryFailedEntries(),
      discard: () => sync.discardFailedEntries(),
    },
  ];
}

function useOutboxGroups(): RefusalGroup[] {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const failedItems = useStore(
    outbox.state,
    useShallow(({ items }) => items.filter((item) => item.failure)),
  );

  return [...groupBy(failedItems, (item) => item.kindName)].map(([kindName, items]) => {
    const count = items.length;
    const messages = items.flatMap(({ failure }) => (failure ? getFailureMessage(failure) : []));
    return {
      count,
      title: t(`refusals.${kindName}`, { count, defaultValue: t("refusals.other", { count }) }),
      message: [...new Set(messages)].join(" "),
      text: items.map(getItemText).filter(Boolean).join("\n"),
      retry: () => items.forEach(({ id }) => outbox.retryItem(id)),
      discard: () => Promise.all(items.map(({ id }) => outbox.discardItem(id))),
    };
  });
}

/** Everything that the server refused, including items whose own screen is gone. */
export function useRefusedChanges(): { refusedCount: number; reviewRefusals: () => void } {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const groups = [...useRecordGroups(), ...useOutboxGroups()];
  const refusedCount = groups.reduce((total, group) => total + group.count, 0);

  function reviewGroup({ title, message, text = "", retry, discard }: RefusalGroup) {
    showMenu({
      title: t("refusals.groupTitle", { title }),
      message,
      items: [
        { label: t("actions.retry"), icon: "sync", onPress: retry },
        text !== "" && {
          label: t("refusals.copyText"),
          description: text,
          icon: "content-copy",
          onPress: () => copyText(text),
        },
        {
          label: t("actions.discard"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => void discard().catch(showErrorToast),
        },
      ],
    });
  }

  function reviewRefusals() {
    const [firstGroup] = groups;
    if (firstGroup && groups.length === 1) return reviewGroup(firstGroup);
    showMenu({
      title: t("status.syncFailed", { count: refusedCount }),
      message: t("refusals.choose"),
      items: groups.map((group) => ({
        label: group.title,
        description: group.message,
        icon: "sync-alert",
        onPress: () => reviewGroup(group),
      })),
    });
  }

  return { refusedCount, reviewRefusals };
}
