import type { Message } from "@quadmate/common/chats/message";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Icon } from "../../components/icons/Icon";
import { ListCard } from "../../components/lists/ListCard";
import { PersonRow } from "../../components/people/PersonRow";
import { Sheet } from "../../components/sheets/Sheet";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useProfiles } from "../../hooks/useProfiles";
import { useRequest } from "../../hooks/useRequest";
import { useLocale } from "../../providers/LocaleProvider";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { fetchReaderIds, MAX_FETCHED_RECEIPT_COUNT } from "../../services/chats/readReceipts";
import { getErrorMessage } from "../../translations/getErrorMessage";

const PEOPLE_PAGE_SIZE = 10;

interface MessageProps {
  conversationId: string;
  message: Message;
}

/** Who reacted to a message and, for the user's own, who has read it. */
export function MessageDetailsSheet({
  conversationId,
  message,
  onClose,
}: MessageProps & { onClose: () => void }) {
  const { t } = useTranslation("chats");
  const { userId } = useSession();
  const { formatDate, formatTime } = useLocale();
  const { createdAt, reactions, senderId } = message;

  return (
    <Sheet
      title={t("details.title")}
      message={joinDetails(formatDate(createdAt, "long"), formatTime(createdAt))}
      onClose={onClose}
    >
      {reactions.length > 0 && <PeopleCard title={t("details.reactions")} entries={reactions} />}
      {senderId === userId && <Readers conversationId={conversationId} message={message} />}
    </Sheet>
  );
}

function Readers({ conversationId, message }: MessageProps) {
  const { t } = useTranslation("chats");
  const session = useSession();
  const { readReceipts } = useCurrentUser();
  const hiddenUserIds = useHiddenUserIds();
  const {
    data: readerIds,
    error,
    retry,
  } = useRequest(readReceipts ? message.id : null, () =>
    fetchReaderIds(session, conversationId, message.createdAt),
  );

  if (!readReceipts)
    return <Banner tone="neutral" icon="eye-off-outline" message={t("details.receiptsOff")} />;
  if (error) {
    const action = { label: t("message.retry"), onPress: retry };
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }
  if (!readerIds) return <ListSkeleton rowCount={1} />;

  const entries = readerIds.filter((id) => !hiddenUserIds.has(id)).map((userId) => ({ userId }));
  if (entries.length === 0)
    return <Banner tone="neutral" icon="check" message={t("details.unread")} />;
  const titleKey =
    readerIds.length < MAX_FETCHED_RECEIPT_COUNT ? "details.readBy" : "details.readByAtLeast";
  return <PeopleCard title={t(titleKey, { count: entries.length })} entries={entries} />;
}

/** Shows a page at a time, because each new profile costs a read. */
function PeopleCard({
  title,
  entries,
}: {
  title: string;
  entries: { userId: string; emoji?: string }[];
}) {
  const { t } = useTranslation("chats");
  const [shownCount, setShownCount] = useState(PEOPLE_PAGE_SIZE);
  const shownEntries = entries.slice(0, shownCount);
  const getProfile = useProfiles(shownEntries.map(({ userId }) => userId));

  return (
    <ListCard title={title}>
      {shownEntries.map(({ userId, emoji }) => (
        <PersonRow
          key={userId}
          person={getProfile(userId)}
          subtitle=""
          trailing={
            emoji ? (
              <Text variant="heading">{emoji}</Text>
            ) : (
              <Icon name="check-all" size={20} color="accent" />
            )
          }
        />
      ))}
      {entries.length > shownCount && (
        <Button
          variant="link"
          label={t("details.showMore")}
          onPress={() => setShownCount(shownCount + PEOPLE_PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
