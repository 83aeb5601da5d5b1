import { View } from "react-native";
import { Icon } from "../../../components/icons/Icon";
import { Text } from "../../../components/text/Text";
import { VerticalLabel } from "./VerticalLabel";

const LABEL_LENGTH = 400;

export function HolidayColumn({ name, width }: { name: string; width: number }) {
  return (
    <View className="p-0.5" style={{ width }}>
      <View className="flex-1 items-center gap-2 overflow-hidden rounded-lg bg-background pt-3">
        <Icon name="beach" size={20} color="text-muted" />
        <VerticalLabel length={LABEL_LENGTH}>
          <Text variant="small" bold color="text-muted" numberOfLines={1}>
            {name}
          </Text>
        </VerticalLabel>
      </View>
    </View>
  );
}
