import type { DisplayedProfile } from "../../hooks/useProfiles";
import { useCurrentUser } from "../../providers/SessionProvider";
import { Avatar } from "../avatars/Avatar";
import { ListRow, type ListRowProps } from "../lists/ListRow";
import { joinDetails } from "../text/joinDetails";

interface PersonRowProps extends Omit<ListRowProps, "title" | "icon" | "leading"> {
  person: Omit<DisplayedProfile, "status">;
}

/** `subtitle` defaults to the person's course, and their college if it is not the user's. */
export function PersonRow({ person, subtitle, ...rowProps }: PersonRowProps) {
  const isAtOtherCollege = person.collegeId !== useCurrentUser().collegeId;

  return (
    <ListRow
      {...rowProps}
      title={person.displayName}
      subtitle={subtitle ?? joinDetails(person.course, isAtOtherCollege && person.collegeName)}
      leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} size={44} />}
    />
  );
}
