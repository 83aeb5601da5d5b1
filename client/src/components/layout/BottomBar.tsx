import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View, type ViewProps } from "react-native";
import { create } from "zustand";

/** The total height of the focused screen's `BottomBar`s. */
export const useBottomBarsHeight = create<number>(() => 0);

/** Holds controls at the bottom of a screen, so that toasts appear above them. */
export function BottomBar({ onLayout, ...props }: ViewProps) {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useBottomBarsHeight.setState((totalHeight) => totalHeight + height);
      return () => useBottomBarsHeight.setState((totalHeight) => totalHeight - height);
    }, [height]),
  );

  return (
    <View
      {...props}
      onLayout={(event) => {
        setHeight(Math.round(event.nativeEvent.layout.height));
        onLayout?.(event);
      }}
    />
  );
}
