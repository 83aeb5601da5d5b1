import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** Runs one line of text down a column that is too narrow for it. */
export function VerticalLabel({ length, children }: PropsWithChildren<{ length: number }>) {
  return (
    <View className="items-center justify-center self-stretch" style={{ height: length }}>
      <View style={{ width: length, transform: [{ rotate: "90deg" }] }}>{children}</View>
    </View>
  );
}
