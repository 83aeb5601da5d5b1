import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../providers/ServicesProvider";
import { downloadArchive } from "../../services/dataRights/downloadArchive";

interface ArchiveButtonsProps {
  fileUrl: string;
  byteCount: number;
  isDisabled: boolean;
}

export function ArchiveButtons({ fileUrl, byteCount, isDisabled }: ArchiveButtonsProps) {
  const { t } = useTranslation("dataRights");
  const { archiveFiles, backend } = useServices();
  const url = `${backend.functionsUrl}/${fileUrl}`;

  const [shareArchive, isSharing] = useAsyncAction(async () => {
    await archiveFiles.shareArchive(await downloadArchive(url, byteCount, Date.now()));
  });
  const [saveArchive, isSaving] = useAsyncAction(async () => {
    const archive = await downloadArchive(url, byteCount, Date.now());
    const isSaved = await archiveFiles.saveArchive(archive);
    if (isSaved) showToast({ message: t("export.saved"), icon: "check-circle-outline" });
  });

  // A shared download is erased when the user leaves the screen or is signed out.
  useEffect(() => {
    return () => void archiveFiles.eraseDownloads();
  }, [archiveFiles]);

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t("export.share")}
        isLoading={isSharing}
        isDisabled={isDisabled || isSaving}
        onPress={shareArchive}
        className="flex-1"
      />
      <Button
        icon="tray-arrow-down"
        label={t("export.save")}
        isLoading={isSaving}
        isDisabled={isDisabled || isSharing}
        onPress={saveArchive}
        className="flex-1"
      />
    </View>
  );
}
