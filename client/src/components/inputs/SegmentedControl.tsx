import { Pressable, View } from "react-native";
import { Text } from "../text/Text";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  return (
    <View role="tablist" className="flex-row rounded-[14px] bg-surface-muted px-[3px]">
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            className="min-h-11 shrink grow py-[3px] active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] px-1.5 ${isSelected ? "bg-surface-raised" : "bg-surface-muted"}`}
            >
              <Text
                variant="small"
                bold
                color={isSelected ? "text" : "text-muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
