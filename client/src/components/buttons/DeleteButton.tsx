import { IconButton } from "./IconButton";

/** The header action of a form that edits an existing record. */
export function DeleteButton(props: { label: string; onPress: () => void }) {
  return <IconButton icon="trash-can-outline" color="danger" {...props} />;
}
