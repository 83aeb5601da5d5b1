import { useEffect, useImperativeHandle, useRef, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

type PreviewSheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A browser scrolls to an input that is focused below the window, which displaces its sheet. */
export function PreviewSheetTextInput({ autoFocus, ref, ...props }: PreviewSheetTextInputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  useEffect(() => {
    const element: unknown = inputRef.current;
    if (autoFocus && element instanceof HTMLElement) element.focus({ preventScroll: true });
  }, [autoFocus]);

  return <TextInput ref={inputRef} {...props} />;
}
