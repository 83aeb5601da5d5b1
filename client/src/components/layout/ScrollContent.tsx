import { ScrollView, type ScrollViewProps } from "react-native";
import { FLOATING_BUTTON_INSET } from "../buttons/FloatingButton";

interface ScrollContentProps extends ScrollViewProps {
  hasFloatingButton?: boolean;
}

/** A scrolling column with the page margin and the gap between cards. */
export function ScrollContent({ hasFloatingButton, ...props }: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{
        gap: 12,
        paddingHorizontal: 16,
        paddingBottom: hasFloatingButton ? FLOATING_BUTTON_INSET : 16,
      }}
      {...props}
    />
  );
}
