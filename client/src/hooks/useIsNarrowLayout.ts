import { useWindowDimensions } from "react-native";

const MIN_STANDARD_WIDTH = 350;

/** True on a small phone or with large text, where side-by-side content has to stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_STANDARD_WIDTH;
}
