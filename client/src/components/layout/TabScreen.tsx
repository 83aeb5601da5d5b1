import { useNavigation } from "@react-navigation/native";
import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { storeTabCapture } from "../../services/support/tabCapture";
import { Avatar } from "../avatars/Avatar";
import { StatusBanner } from "../feedback/StatusBanner";
import { Text } from "../text/Text";

interface TabScreenProps {
  title: string;
  /** Small text above the title. */
  caption?: string;
  actions?: ReactNode;
  /** What being offline means on this tab. */
  offlineMessage?: string;
}

/** The frame of a tab: its title, the avatar that opens Settings, and the status banner. */
export function TabScreen({ title, caption, ...props }: PropsWithChildren<TabScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const user = useCurrentUser();
  const frameRef = useRef<View>(null);

  function openSettings() {
    const frame = frameRef.current;
    if (frame) void storeTabCapture(session, session.services.captureView(frame));
    navigation.navigate("Settings");
  }

  return (
    <View
      ref={frameRef}
      collapsable={false}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-[72px] flex-row items-center py-2 pl-4 pr-3.5">
        <View className="flex-1">
          {caption !== undefined && (
            <Text variant="small" color="text-muted" numberOfLines={1}>
              {caption}
            </Text>
          )}
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </View>
        {props.actions}
        <Pressable
          role="button"
          aria-label={t("actions.openSettings")}
          onPress={openSettings}
          className="ml-1 size-11 items-center justify-center active:opacity-70"
        >
          <Avatar name={user.displayName} photoUrl={user.photoUrl} />
        </Pressable>
      </View>
      <StatusBanner offlineMessage={props.offlineMessage} />
      <View className="flex-1">{props.children}</View>
    </View>
  );
}
