import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "../../components/avatars/Avatar";
import { Icon } from "../../components/icons/Icon";
import type { usePhotoPicker } from "../../components/media/usePhotoPicker";
import { Text } from "../../components/text/Text";
import type { LocalImage } from "../../interfaces/MediaServices";

const PHOTO_SIZE = 112;

/** The saved photo's URL (null for none), or a picked file that is not uploaded yet. */
export type ProfilePhoto = { photoUrl: string | null } | { file: LocalImage };

interface ProfilePhotoFieldProps {
  displayName: string;
  photo: ProfilePhoto;
  photoPicker: ReturnType<typeof usePhotoPicker>;
  isDisabled: boolean;
  onChange: (photo: ProfilePhoto) => void;
}

export function ProfilePhotoField({
  displayName,
  photo,
  photoPicker,
  isDisabled,
  onChange,
}: ProfilePhotoFieldProps) {
  const { t } = useTranslation("people");
  const hasPhoto = "file" in photo || photo.photoUrl !== null;
  const label = t(hasPhoto ? "editProfile.changePhoto" : "editProfile.addPhoto");

  function openMenu() {
    photoPicker.choosePhoto({
      title: t("editProfile.photo"),
      isAvatar: true,
      onPick: (file) => onChange({ file }),
      onRemove: hasPhoto ? () => onChange({ photoUrl: null }) : undefined,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={openMenu}
      className={`items-center gap-2 self-center py-2 active:opacity-70 ${isDisabled ? "opacity-50" : "opacity-100"}`}
    >
      <View className="rounded-full bg-surface p-1">
        {"file" in photo ? (
          <Image
            source={{ uri: photo.file.uri }}
            style={{ width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: PHOTO_SIZE / 2 }}
          />
        ) : (
          <Avatar name={displayName} photoUrl={photo.photoUrl} size={PHOTO_SIZE} />
        )}
        <View className="absolute bottom-0 right-0 size-10 items-center justify-center rounded-full border-[3px] border-surface bg-accent">
          <Icon name="camera" size={18} color="on-accent" />
        </View>
      </View>
      <Text variant="small" bold color="accent">
        {label}
      </Text>
    </Pressable>
  );
}
