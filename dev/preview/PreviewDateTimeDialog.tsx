import { toInstant, toLocalDate, toLocalTime } from "@quadmate/common/dates/localDate";
import { useRef } from "react";
import { Button } from "../../client/src/components/buttons/Button";
import { Sheet } from "../../client/src/components/sheets/Sheet";
import type { DateTimeDialogProps } from "../../client/src/interfaces/CoreServices";
import { useTheme } from "../../client/src/providers/ThemeProvider";
import { FONT_FAMILIES } from "../../client/src/theme/theme";

export function PreviewDateTimeDialog({ mode, initialValue, ...props }: DateTimeDialogProps) {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const initialDate = toLocalDate(initialValue);
  const initialTime = toLocalTime(initialValue);

  function confirmValue() {
    if (!inputRef.current?.reportValidity()) return;
    const { value } = inputRef.current;
    props.onConfirm(
      mode === "date" ? toInstant(value, initialTime) : toInstant(initialDate, value),
    );
  }

  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={props.title}
        data-testid="date-time-input"
        defaultValue={mode === "date" ? initialDate : initialTime}
        min={props.minimumDate && toLocalDate(props.minimumDate)}
        max={props.maximumDate && toLocalDate(props.maximumDate)}
        style={{
          padding: 16,
          border: 0,
          borderRadius: 16,
          font: `18px ${FONT_FAMILIES.regular}`,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
        }}
      />
      <Button label="Done" onPress={confirmValue} />
    </Sheet>
  );
}
