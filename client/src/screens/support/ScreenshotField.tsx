import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../../components/icons/Icon";
import { IconTile } from "../../components/icons/IconTile";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { PhotoPreview } from "../../components/media/PhotoPreview";
import { usePhotoPicker } from "../../components/media/usePhotoPicker";
import { Text } from "../../components/text/Text";
import type { LocalImage } from "../../interfaces/MediaServices";
import { useSession } from "../../providers/SessionProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { getTabCaptureStore } from "../../services/support/tabCapture";

interface ScreenshotFieldProps {
  screenshot: LocalImage | null;
  /** `loadImage` resolves to null if the user cancels. */
  onPick: (loadImage: () => Promise<LocalImage | null>) => void;
  onRemove: () => void;
}

export function ScreenshotField({ screenshot, onPick, onRemove }: ScreenshotFieldProps) {
  const { t } = useTranslation("settings");
  const { mediaFileSystem } = useSession().services;
  if (!screenshot) return <ScreenshotSources onPick={onPick} />;

  const removeScreenshot = () => {
    onRemove();
    mediaFileSystem.discardTemporaryFile(screenshot.uri);
  };

  return (
    <ListCard title={t("bugReport.screenshot.title")}>
      <View className="gap-3 p-4">
        <PhotoPreview photo={screenshot} maxHeight={340} onRemove={removeScreenshot} />
        <Text variant="small" color="text-muted" className="text-center">
          {t("bugReport.screenshot.reminder")}
        </Text>
      </View>
    </ListCard>
  );
}

function ScreenshotSources({ onPick }: Pick<ScreenshotFieldProps, "onPick">) {
  const { t } = useTranslation("settings");
  const { colors, tones } = useTheme();
  const session = useSession();
  const { dataUri } = useStore(getTabCaptureStore(session));
  const { pickPhoto } = usePhotoPicker();
  const addIcon = <Icon name="plus-circle-outline" color="accent" />;

  return (
    <ListCard title={t("bugReport.screenshot.title")}>
      {dataUri !== null && (
        <ListRow
          title={t("bugReport.screenshot.capture")}
          leading={
            <Image
              accessibilityLabel=""
              source={dataUri}
              cachePolicy="none"
              contentPosition="top"
              style={{
                width: 40,
                height: 64,
                borderRadius: 8,
                borderWidth: 1,
                borderColor: colors.border,
              }}
            />
          }
          trailing={addIcon}
          onPress={() => onPick(() => session.services.saveCapture(dataUri))}
        />
      )}
      <ListRow
        title={t("bugReport.screenshot.library")}
        subtitle={t("bugReport.screenshot.libraryHint")}
        leading={<IconTile icon="image-outline" colors={tones.accent} />}
        trailing={addIcon}
        onPress={() => onPick(() => pickPhoto("library"))}
      />
    </ListCard>
  );
}
