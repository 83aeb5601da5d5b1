import { View } from "react-native";
import { Icon } from "../../../components/icons/Icon";
import { Text } from "../../../components/text/Text";

const LABEL_LENGTH = 220;
const LABEL_STYLE = {
  width: LABEL_LENGTH,
  transform: [{ rotate: "90deg" }, { translateX: LABEL_LENGTH / 2 }],
};

/** The name runs down the column, which is too narrow for it. */
export function HolidayColumn({ name, width }: { name: string; width: number }) {
  return (
    <View className="p-0.5" style={{ width }}>
      <View className="flex-1 items-center overflow-hidden rounded-lg bg-background pt-3">
        <Icon name="beach" size={20} color="text-muted" />
        <View style={LABEL_STYLE}>
          <Text variant="small" bold color="text-muted" numberOfLines={1}>
            {name}
          </Text>
        </View>
      </View>
    </View>
  );
}
