import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../providers/ServicesProvider";
import { createArchiveDownload } from "../../services/dataRights/createArchiveDownload";

interface ArchiveButtonsProps {
  fileUrl: string;
  byteCount: number;
  isDisabled: boolean;
}

export function ArchiveButtons({ fileUrl, byteCount, isDisabled }: ArchiveButtonsProps) {
  const { t } = useTranslation("dataRights");
  const { archiveFiles, backend } = useServices();
  const [progress, setProgress] = useState(0);

  function createDownload() {
    setProgress(0);
    const url = `${backend.functionsUrl}/${fileUrl}`;
    return createArchiveDownload({ url, byteCount }, Date.now(), setProgress);
  }

  const [shareArchive, isSharing] = useAsyncAction(() =>
    archiveFiles.shareArchive(createDownload()),
  );
  const [saveArchive, isSaving] = useAsyncAction(async () => {
    const isSaved = await archiveFiles.saveArchive(createDownload());
    if (isSaved) showToast({ message: t("export.saved"), icon: "check-circle-outline" });
  });

  // A shared download is erased when the user leaves the screen or is signed out.
  useEffect(() => {
    return () => void archiveFiles.eraseDownloads();
  }, [archiveFiles]);

  return (
    <>
      {(isSaving || isSharing) && (
        <Text variant="small" color="text-muted" className="text-center">
          {t("export.downloading", { percentage: Math.floor(progress * 100) })}
        </Text>
      )}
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
    </>
  );
}
