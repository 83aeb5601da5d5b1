import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { directTextHandler, messageHandler } from "../../services/chats/chatOutboxHandlers";
import { getFailureMessage } from "../../translations/getErrorMessage";
import { copyText } from "./copyText";
import { describeMessage } from "./describeMessage";
import { useConversationSummaries } from "./useConversationSummaries";

/** Offers the refused messages that no listed conversation shows, such as after removal from a group. */
export function UnsentMessagesBanner() {
  const { t } = useTranslation(["chats", "common"]);
  const { outbox } = useSession();
  const { showMenu } = useDialogs();
  const listedIds = useConversationSummaries()?.map(({ conversation }) => conversation.id);
  const directTexts = useOutboxItems(directTextHandler).map((item) => ({
    ...item,
    text: item.payload.body,
  }));
  const unlistedMessages = useOutboxItems(messageHandler)
    .filter(({ payload }) => listedIds && !listedIds.includes(payload.conversationId))
    .map((item) => ({
      ...item,
      text: item.payload.content.body ?? describeMessage(item.payload.content),
    }));
  const failedItems = [...directTexts, ...unlistedMessages].filter(({ failure }) => failure);

  const [firstItem] = failedItems;
  if (!firstItem?.failure) return null;
  const { id, text, failure } = firstItem;

  function showItemMenu() {
    showMenu({
      title: text,
      message: getFailureMessage(failure),
      items: [
        { label: t("message.retry"), icon: "refresh", onPress: () => outbox.retryItem(id) },
        { label: t("messageMenu.copy"), icon: "content-copy", onPress: () => copyText(text) },
        {
          label: t("common:actions.discard"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => outbox.discardItem(id),
        },
      ],
    });
  }

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t("unsent.title", { count: failedItems.length })}
      action={{ label: t("unsent.review"), onPress: showItemMenu }}
      className="mx-4 mb-3"
    />
  );
}
