import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useTheme } from "../../providers/ThemeProvider";
import type { Tone } from "../../theme/theme";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";

/** Scales the illustration from 128 to 80 points, so that a small phone shows the next action. */
const COMPACT_STYLE = { transform: [{ scale: 0.625 }], marginVertical: -24 };

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** A drawing of the feature's own, shown in place of `icon`. */
  illustration?: ReactNode;
}

/** `children` are the next actions. */
export function EmptyState({
  icon,
  tone = "accent",
  ...props
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className="gap-4 rounded-hero bg-surface p-5">
      <View aria-hidden className="items-center">
        {props.illustration ?? (icon && <IconIllustration icon={icon} tone={tone} />)}
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {props.title}
        </Text>
        <Text color="text-muted" className="text-center">
          {props.message}
        </Text>
      </View>
      {props.children ? <View className="gap-2">{props.children}</View> : null}
    </View>
  );
}

/** The icon on a disc, with the logo's quadrants scattered around it. */
function IconIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { tones, getSubjectColors } = useTheme();
  const getFill = (colorIndex: number) => ({ backgroundColor: getSubjectColors(colorIndex).soft });

  const isNarrow = useIsNarrowLayout();

  return (
    <View className="h-32 w-52 items-center justify-center" style={isNarrow && COMPACT_STYLE}>
      <View className="absolute left-1 top-3 size-7 rounded-tl-[28px]" style={getFill(2)} />
      <View className="absolute right-4 top-1 size-5 rounded-tr-[20px]" style={getFill(3)} />
      <View className="absolute bottom-2 left-5 size-5 rounded-bl-[20px]" style={getFill(1)} />
      <View className="absolute bottom-5 right-1 size-6 rounded-md" style={getFill(4)} />
      <View className="size-32 items-center justify-center rounded-full bg-background">
        <View
          className="size-24 items-center justify-center rounded-full"
          style={{ backgroundColor: tones[tone].soft }}
        >
          <Icon name={icon} size={44} tint={tones[tone].strong} />
        </View>
      </View>
    </View>
  );
}
