import { useDialogs } from "../../providers/DialogProvider";
import { useGroup } from "./GroupProvider";

/** Returns a function that opens a menu of the group's people. */
export function usePersonMenu() {
  const { showMenu } = useDialogs();
  const { people } = useGroup();

  return (title: string, selectedId: string, onSelect: (participantId: string) => void) =>
    showMenu({
      title,
      items: people.map((person) => ({
        label: person.isCurrentUser ? person.shortName : person.fullName,
        isSelected: person.id === selectedId,
        onPress: () => onSelect(person.id),
      })),
    });
}
