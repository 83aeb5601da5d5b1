import { View } from "react-native";
import Animated from "react-native-reanimated";
import { playSelectionHaptic } from "../../platform/haptics";
import { useTheme } from "../../providers/ThemeProvider";
import { Icon } from "../icons/Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface SelectionRowProps extends Omit<ListRowProps, "trailing" | "onPress"> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the switch, so the track is drawn instead of being a second control. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SelectionRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      trailing={
        <View
          className={`w-[52px] rounded-full p-1 ${isChecked ? "bg-accent" : "bg-surface-muted"}`}
        >
          <Animated.View
            style={{
              width: 24,
              height: 24,
              borderRadius: 12,
              backgroundColor: isChecked ? colors["on-accent"] : colors["text-muted"],
              transform: [{ translateX: isChecked ? 20 : 0 }, { scale: isChecked ? 1 : 0.75 }],
              transitionProperty: "transform",
              transitionDuration: 150,
            }}
          />
        </View>
      }
    />
  );
}

/** A checkbox row. Pass `role="radio"` when only one row of its list can be checked. */
export function CheckRow({ isChecked, onChange, ...rowProps }: SelectionRowProps) {
  return (
    <ListRow
      role="checkbox"
      {...rowProps}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? "check-circle" : "circle-outline"}
      size={26}
      color={isChecked ? "accent" : "text-muted"}
    />
  );
}
