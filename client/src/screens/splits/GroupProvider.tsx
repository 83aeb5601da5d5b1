import {
  listCurrentParticipants,
  type Participant,
  type SplitGroup,
} from "@quadmate/common/splits/splitGroup";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { getFirstName } from "../../components/text/getFirstName";
import { useProfiles } from "../../hooks/useProfiles";
import { createRequiredContext } from "../../providers/createRequiredContext";
import { useAmountFormatter } from "../money/useMoney";

/** A guest's name is shown as it was typed, unless it is longer than this. */
const MAX_SHORT_NAME_LENGTH = 20;

/** A participant as the user sees them. */
export interface GroupPerson {
  id: string;
  isCurrentUser: boolean;
  isGuest: boolean;
  hasLeft: boolean;
  /** Null unless their profile can be opened. */
  profileId: string | null;
  /** A name, "Blocked user" or "Deleted user". */
  fullName: string;
  /** "You", a first name that nobody else in the group has, or `fullName`. */
  shortName: string;
  photoUrl: string | null;
}

interface GroupContext {
  group: SplitGroup;
  ownParticipant: Participant;
  /** The current participants, the user first. */
  people: GroupPerson[];
  getPerson: (participantId: string) => GroupPerson;
  formatAmount: (amount: number) => string;
}

const [GroupContextProvider, useGroup] = createRequiredContext<GroupContext>("SplitGroup");
export { useGroup };

export function GroupProvider(
  props: PropsWithChildren<Pick<GroupContext, "group" | "ownParticipant">>,
) {
  const { group, ownParticipant } = props;
  const { t } = useTranslation("splits");
  const formatAmount = useAmountFormatter(group.currency);
  const getProfile = useProfiles(group.participants.map(({ userId }) => userId));
  const firstNames = group.participants.map(({ userId, guestName }) =>
    getFirstName(guestName ?? getProfile(userId).displayName),
  );

  function getPerson(id: string): GroupPerson {
    const {
      userId = null,
      guestName = null,
      hasLeft = false,
    } = group.participants.find((participant) => participant.id === id) ?? {};
    const { status, displayName, photoUrl } = getProfile(userId);
    const profileId = status === "available" ? userId : null;
    const fullName = guestName ?? displayName;
    const firstName = getFirstName(fullName);
    const isUnique = firstNames.indexOf(firstName) === firstNames.lastIndexOf(firstName);
    const isCurrentUser = id === ownParticipant.id;
    const canShorten = profileId !== null || (guestName ?? "").length > MAX_SHORT_NAME_LENGTH;
    const otherName = canShorten && isUnique ? firstName : fullName;
    const shortName = isCurrentUser ? t("you") : otherName;
    return {
      id,
      isCurrentUser,
      isGuest: guestName !== null,
      hasLeft,
      profileId,
      fullName,
      shortName,
      photoUrl,
    };
  }

  const otherParticipants = listCurrentParticipants(group).filter(
    ({ id }) => id !== ownParticipant.id,
  );
  const people = [ownParticipant, ...otherParticipants].map(({ id }) => getPerson(id));

  return (
    <GroupContextProvider value={{ group, ownParticipant, people, getPerson, formatAmount }}>
      {props.children}
    </GroupContextProvider>
  );
}
