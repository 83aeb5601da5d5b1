import { Image } from "expo-image";
import { useEffect, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { LocalImage } from "../../interfaces/MediaServices";
import { useSession } from "../../providers/SessionProvider";
import {
  addRecentGif,
  clearRecentGifs,
  listRecentGifs,
  markGifUsed,
  type RecentGif,
} from "../../services/media/recentGifs";
import { Button } from "../buttons/Button";
import { showErrorToast, showToast } from "../feedback/showToast";
import { Sheet } from "../sheets/Sheet";
import { Text } from "../text/Text";
import { BUNDLED_CLIPS, CLIP_SIZE } from "./bundledClips";
import { LoopingClip } from "./LoopingClip";
import type { Size } from "./mediaGeometry";
import { usePhotoPicker } from "./usePhotoPicker";

/** A bundled clip needs no upload. */
export type GifSelection = Size &
  ({ clipId: string; file: null } | { clipId: null; file: LocalImage });

interface GifPickerProps {
  onSelect: (gif: GifSelection) => void;
  onClose: () => void;
}

/** A sheet, open while mounted. */
export function GifPicker({ onSelect, onClose }: GifPickerProps) {
  const { t } = useTranslation("media");
  const session = useSession();
  const { pickPhoto } = usePhotoPicker();
  const isAnimated = !useReducedMotion();
  const [recentGifs, setRecentGifs] = useState<RecentGif[]>([]);

  useEffect(() => {
    listRecentGifs(session).then(setRecentGifs, showErrorToast);
  }, [session]);

  function selectFile(file: LocalImage) {
    onSelect({ clipId: null, file, width: file.width, height: file.height });
  }

  const [selectRecentGif] = useAsyncAction(async (gif: RecentGif) => {
    await markGifUsed(session, gif);
    selectFile(gif);
  });

  const [clearRecents] = useAsyncAction(async () => {
    await clearRecentGifs(session);
    setRecentGifs([]);
  });

  const [chooseFromLibrary] = useAsyncAction(async () => {
    const file = await pickPhoto("library");
    if (!file) return;
    if (file.mimeType !== "image/gif") return showToast({ message: t("gif.notAnimated") });
    await addRecentGif(session, file);
    selectFile(file);
  });

  return (
    <Sheet
      title={t("gif.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="image-multiple-outline"
          label={t("photo.choose")}
          onPress={chooseFromLibrary}
        />
      }
    >
      {recentGifs.length > 0 && (
        <TileGrid title={t("gif.recent")} onClear={clearRecents}>
          {recentGifs.map((gif, index) => (
            <Tile
              key={gif.fileName}
              label={t("gif.recentLabel", { position: index + 1 })}
              onPress={() => selectRecentGif(gif)}
            >
              <Image source={gif.uri} autoplay={isAnimated} style={StyleSheet.absoluteFill} />
            </Tile>
          ))}
        </TileGrid>
      )}
      <TileGrid title={t("gif.pack")}>
        {BUNDLED_CLIPS.map(({ id, asset }) => (
          <Tile
            key={id}
            label={t("gif.clipLabel", { name: t(`gif.clips.${id}`) })}
            onPress={() => onSelect({ clipId: id, file: null, ...CLIP_SIZE })}
          >
            <LoopingClip asset={asset} isPlaying={isAnimated} />
          </Tile>
        ))}
      </TileGrid>
    </Sheet>
  );
}

function TileGrid(props: PropsWithChildren<{ title: string; onClear?: () => void }>) {
  const { t } = useTranslation("media");
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between px-1">
        <Text role="heading" variant="small" bold color="text-muted">
          {props.title}
        </Text>
        {props.onClear && (
          <Button
            variant="link"
            label={t("gif.clearRecent")}
            onPress={props.onClear}
            className="-my-3 -mr-4"
          />
        )}
      </View>
      <View className="-m-1 flex-row flex-wrap">{props.children}</View>
    </View>
  );
}

function Tile(props: PropsWithChildren<{ label: string; onPress: () => void }>) {
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="button"
        aria-label={props.label}
        onPress={props.onPress}
        className="aspect-square overflow-hidden rounded-control bg-surface-muted active:opacity-70"
      >
        {props.children}
      </Pressable>
    </View>
  );
}
