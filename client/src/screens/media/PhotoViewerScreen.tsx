import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "../../components/buttons/Button";
import { useMediaImage } from "../../components/media/useMediaImage";
import { ViewerFrame } from "../../components/media/ViewerFrame";
import { ViewerNotice } from "../../components/media/ViewerNotice";
import { ZoomableView } from "../../components/media/ZoomableView";
import { useTheme } from "../../providers/ThemeProvider";
import type { ScreenProps } from "../../routes/routeParams";

export function PhotoViewerScreen({ route, navigation }: ScreenProps<"PhotoViewer">) {
  const { t } = useTranslation(["media", "common"]);
  const { colors } = useTheme();
  const { mediaUrl, ...size } = route.params;
  const { status, imageProps, retryLoad } = useMediaImage(mediaUrl);
  const closeViewer = () => navigation.goBack();

  return (
    <ViewerFrame onClose={closeViewer}>
      {status === "loading" && (
        <ActivityIndicator
          aria-label={t("common:states.loading")}
          size="large"
          color={colors["on-hero"]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === "failed" ? (
        <ViewerNotice
          icon="image-off-outline"
          title={t("common:states.errorTitle")}
          message={t("photo.loadFailed")}
          actions={<Button label={t("common:actions.retry")} onPress={retryLoad} />}
        />
      ) : (
        <ZoomableView contentSize={size} onDismiss={closeViewer}>
          <Image
            {...imageProps}
            accessible
            accessibilityLabel={t("photo.fullScreen")}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
    </ViewerFrame>
  );
}
