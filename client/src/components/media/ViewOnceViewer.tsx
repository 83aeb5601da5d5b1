import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsForeground } from "../../providers/ServicesProvider";
import { getErrorMessage } from "../../translations/getErrorMessage";
import { Button } from "../buttons/Button";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";
import { useViewOncePhoto } from "./useViewOncePhoto";
import { ViewerFrame } from "./ViewerFrame";
import { ViewerNotice } from "./ViewerNotice";
import { ZoomableView } from "./ZoomableView";

interface ViewOnceViewerProps {
  mediaUrl: string;
  senderName: string;
  /** Must be idempotent. */
  recordOpening: () => Promise<{ decryptionKey: string }>;
  onClose: () => void;
}

/** The whole content of a screen. */
export function ViewOnceViewer({ mediaUrl, senderName, onClose, ...props }: ViewOnceViewerProps) {
  const { t } = useTranslation("media");
  const { state, openPhoto } = useViewOncePhoto(mediaUrl, props.recordOpening);

  if (state.phase === "open") {
    return (
      <ViewerFrame caption={t("viewOnce.reminder")} onClose={onClose}>
        <UncachedPhoto dataUri={state.dataUri} />
      </ViewerFrame>
    );
  }

  if (state.phase === "unavailable") {
    return (
      <ViewerFrame onClose={onClose}>
        <ViewerNotice
          icon="eye-off-outline"
          title={t("viewOnce.unavailableTitle")}
          message={t("viewOnce.unavailableMessage")}
          actions={<Button variant="hero" label={t("viewOnce.back")} onPress={onClose} />}
        />
      </ViewerFrame>
    );
  }

  const actions = (
    <>
      {state.phase === "failed" && (
        <Text role="alert" variant="small" color="hero-warning" className="text-center">
          {getErrorMessage(state.error)}
        </Text>
      )}
      <Button
        label={t("viewOnce.open")}
        isLoading={state.phase === "opening"}
        onPress={openPhoto}
      />
    </>
  );
  return (
    <ViewerFrame onClose={onClose}>
      <ViewerNotice
        icon="numeric-1-circle-outline"
        title={t("viewOnce.heading")}
        message={t("viewOnce.from", { name: senderName })}
        actions={actions}
      >
        <View className="gap-4 rounded-card bg-white/10 p-4">
          <WarningRow icon="eye-off-outline" text={t("viewOnce.disappears")} />
          <WarningRow icon="cellphone-screenshot" text={t("viewOnce.screenshotWarning")} />
        </View>
      </ViewerNotice>
    </ViewerFrame>
  );
}

function WarningRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={22} color="hero-warning" />
      <Text color="on-hero" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Hidden outside the foreground, because the app switcher's snapshot is written to disk. */
function UncachedPhoto({ dataUri }: { dataUri: string }) {
  const { t } = useTranslation("media");
  const isForeground = useIsForeground();
  const [size, setSize] = useState({ width: 1, height: 1 });
  if (!isForeground) return null;

  return (
    <ZoomableView contentSize={size}>
      <Image
        accessible
        accessibilityLabel={t("viewOnce.title")}
        source={dataUri}
        cachePolicy="none"
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setSize({ width: source.width, height: source.height })}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}
