import { useContext, type Ref } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { FLOATING_BUTTON_INSET } from "../buttons/FloatingButton";
import { FooterHeightContext } from "./FooterHeightContext";

/** From the caret to the end of the error below its field. */
const CARET_CLEARANCE = 56;

interface ScrollContentProps extends Omit<ScrollViewProps, "className"> {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  hasFloatingButton?: boolean;
}

/** A scrolling column with the page margin and the gap between cards. It keeps the caret in view. */
export function ScrollContent({ hasFloatingButton, ...props }: ScrollContentProps) {
  const footerHeight = useContext(FooterHeightContext);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      // `Screen` already ends above the keyboard, so the content needs no inset for it.
      extraKeyboardSpace={-keyboardHeight}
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
