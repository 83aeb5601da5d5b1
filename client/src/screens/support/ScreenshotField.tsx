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
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { LocalImage } from "../../interfaces/MediaServices";
import { useSession } from "../../providers/SessionProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { getTabCaptureStore } from "../../services/support/tabCapture";

interface ScreenshotFieldProps {
  screenshot: LocalImage | null;
  onChange: (screenshot: LocalImage | null) => void;
}

export function ScreenshotField({ screenshot, onChange }: ScreenshotFieldProps) {
  const { t } = useTranslation("settings");
  const { mediaFileSystem } = useSession().services;
  if (!screenshot) return <ScreenshotSources onPick={onChange} />;

  const removeScreenshot = () => {
    onChange(null);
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

function ScreenshotSources({ onPick }: { onPick: ScreenshotFieldProps["onChange"] }) {
  const { t } = useTranslation("settings");
  const { colors, tones } = useTheme();
  const session = useSession();
  const { dataUri } = useStore(getTabCaptureStore(session));
  const { pickPhoto } = usePhotoPicker();
  const [pickCapture] = useAsyncAction((captureUri: string) =>
    session.services.saveCapture(captureUri).then(onPick),
  );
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
          onPress={() => pickCapture(dataUri)}
        />
      )}
      <ListRow
        title={t("bugReport.screenshot.library")}
        leading={<IconTile icon="image-outline" colors={tones.accent} />}
        trailing={addIcon}
        onPress={() => pickPhoto("library").then(onPick)}
      />
    </ListCard>
  );
}
