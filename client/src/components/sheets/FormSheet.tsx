import { useEffect, useEffectEvent, useState, type ComponentProps } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { getDiscardOptions } from "./getDiscardOptions";
import { Sheet } from "./Sheet";

type FormSheetProps = ComponentProps<typeof Sheet> & { isDirty: boolean };

/** A `Sheet` that asks before an edit is dismissed. The parent must hold the form's values. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  const [isDismissed, setIsDismissed] = useState(false);
  const closeSheet = useEffectEvent(onClose);

  // `isDirty` is read here because the sheet's closing animation can hold an outdated callback.
  useEffect(() => {
    if (isDismissed && !isDirty) closeSheet();
  }, [isDirty, isDismissed]);

  if (isDismissed && isDirty) {
    return (
      <ConfirmSheet
        {...getDiscardOptions()}
        onResult={(isConfirmed) => (isConfirmed ? onClose() : setIsDismissed(false))}
      />
    );
  }
  return <Sheet {...sheetProps} onClose={() => setIsDismissed(true)} />;
}
