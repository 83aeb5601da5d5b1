import { useState, type ComponentProps } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { getDiscardOptions } from "./getDiscardOptions";
import { Sheet } from "./Sheet";

type FormSheetProps = ComponentProps<typeof Sheet> & { isDirty: boolean };

/** A `Sheet` that asks before an edit is dismissed. The parent must hold the form's values. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <ConfirmSheet
        {...getDiscardOptions()}
        onResult={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirming(false))}
      />
    );
  }
  return <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />;
}
