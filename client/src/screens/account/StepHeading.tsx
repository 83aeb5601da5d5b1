import { View } from "react-native";
import { Text } from "../../components/text/Text";

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps) {
  return (
    <View className="gap-0.5 pb-1 pt-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="text-muted">{message}</Text>
    </View>
  );
}
