import { useTranslation } from "react-i18next";
import { ListRow, type ListRowProps } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import type { GroupPerson } from "./GroupProvider";
import { PersonAvatar } from "./PersonAvatar";

interface EntryPersonRowProps extends Omit<ListRowProps, "title"> {
  person: GroupPerson;
  subtitle?: string;
}

/** A person in a bill or a payment, who may have left the group since. */
export function EntryPersonRow({ person, subtitle, ...props }: EntryPersonRowProps) {
  const { t } = useTranslation("splits");
  return (
    <ListRow
      title={person.shortName}
      subtitle={joinDetails(subtitle, person.hasLeft && t("hasLeft"))}
      leading={<PersonAvatar person={person} />}
      {...props}
    />
  );
}
