import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useSession } from "../../providers/SessionProvider";
import { getRemoteArchive } from "../../services/dataRights/exports";

export function ArchiveButtons({ fileUrl, isDisabled }: { fileUrl: string; isDisabled: boolean }) {
  const { t } = useTranslation("dataRights");
  const session = useSession();
  const { archiveFiles } = session.services;

  const [shareArchive, isSharing] = useAsyncAction(() =>
    archiveFiles.shareArchive(getRemoteArchive(session, fileUrl, Date.now())),
  );
  const [saveArchive, isSaving] = useAsyncAction(async () => {
    const isSaved = await archiveFiles.saveArchive(getRemoteArchive(session, fileUrl, Date.now()));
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
