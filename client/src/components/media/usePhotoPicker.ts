import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { LocalImage, PhotoOptions, PhotoSource } from "../../interfaces/MediaServices";
import { useDialogs } from "../../providers/DialogProvider";
import { useServices } from "../../providers/ServicesProvider";
import { showErrorToast } from "../feedback/showToast";

interface PhotoMenuOptions extends PhotoOptions {
  title?: string;
  onPick: (photo: LocalImage) => void;
  /** Adds an item that removes the current photo. */
  onRemove?: () => void;
}

export function usePhotoPicker() {
  const { t } = useTranslation(["media", "common"]);
  const services = useServices();
  const { confirmAction, showMenu } = useDialogs();
  // Stays true after the picker has closed, while the photo is resized.
  const [isPicking, setIsPicking] = useState(false);

  async function requestCamera(): Promise<boolean> {
    if ((await services.cameraPermission.request()) === "granted") return true;
    const isConfirmed = await confirmAction({
      title: t("photo.cameraOff.title"),
      message: t("photo.cameraOff.message"),
      confirmLabel: t("common:actions.openPhoneSettings"),
    });
    if (isConfirmed) await Linking.openSettings();
    return false;
  }

  /** Resolves to null if the user cancels, or after telling them why there is no photo. */
  async function pickPhoto(
    source: PhotoSource,
    options: PhotoOptions = {},
  ): Promise<LocalImage | null> {
    setIsPicking(true);
    try {
      if (source === "camera" && !(await requestCamera())) return null;
      return await services.pickPhoto(source, options);
    } catch (error) {
      showErrorToast(error);
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  /** Asks for the source first. */
  function choosePhoto({ title, isAvatar, onPick, onRemove }: PhotoMenuOptions): void {
    async function pickFromSource(source: PhotoSource) {
      const photo = await pickPhoto(source, { isAvatar });
      if (photo) onPick(photo);
    }

    showMenu({
      title: title ?? t("photo.add"),
      items: [
        { label: t("photo.take"), icon: "camera-outline", onPress: () => pickFromSource("camera") },
        {
          label: t("photo.choose"),
          icon: "image-outline",
          onPress: () => pickFromSource("library"),
        },
        onRemove !== undefined && {
          label: t("photo.remove"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: onRemove,
        },
      ],
    });
  }

  return { pickPhoto, choosePhoto, isPicking };
}
