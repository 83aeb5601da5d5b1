import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../icons/Icon";
import { BottomBar } from "../layout/BottomBar";
import { Text } from "../text/Text";

interface ViewerNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  actions: ReactNode;
}

/** Fills a `ViewerFrame` while it has no photo to show. */
export function ViewerNotice({ icon, title, ...props }: PropsWithChildren<ViewerNoticeProps>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-hero"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow justify-center gap-5 p-4">
        <View className="size-20 items-center justify-center self-center rounded-full bg-white/10">
          <Icon name={icon} size={44} color="on-hero" />
        </View>
        <View className="gap-1">
          <Text role="heading" variant="title" color="on-hero" className="text-center">
            {title}
          </Text>
          <Text color="on-hero-muted" className="px-6 text-center">
            {props.message}
          </Text>
        </View>
        {props.children}
      </ScrollView>
      <BottomBar className="gap-3 px-4 pb-4 pt-1">{props.actions}</BottomBar>
    </View>
  );
}
