import { profileFormSchema, type ProfileFormValues } from "@quadmate/common/people/profileForm";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { usePhotoPicker } from "../../components/media/usePhotoPicker";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { uploadFile } from "../../services/media/attachments";
import { updateUser } from "../../services/session/userDocument";
import { ProfilePhotoField, type ProfilePhoto } from "./ProfilePhotoField";

export function EditProfileScreen() {
  const { t } = useTranslation(["people", "common"]);
  const session = useSession();
  const user = useCurrentUser();
  const isSuspended = useIsSuspended();
  const canReachServer = useCanReachServer();
  const photoPicker = usePhotoPicker();
  const [editedPhoto, setEditedPhoto] = useState<ProfilePhoto | null>(null);
  const photo = editedPhoto ?? { photoUrl: user.photoUrl };
  const { control, formState, handleSubmit } = useSchemaForm(profileFormSchema, {
    displayName: user.displayName,
    course: user.course ?? "",
  });
  const leaveForm = useDiscardGuard(formState.isDirty || editedPhoto !== null);

  const [saveProfile, isSaving] = useAsyncAction(async (values: ProfileFormValues) => {
    const photoUrl =
      "file" in photo ? await uploadFile(session, photo.file, { kind: "profile" }) : photo.photoUrl;
    await updateUser(session.backend.firestore, user.id, { ...values, photoUrl });
    showToast({ message: t("editProfile.saved") });
    leaveForm();
  });

  return (
    <Screen
      isModal
      title={t("editProfile.title")}
      footer={
        <Button
          label={t("common:actions.save")}
          isLoading={isSaving}
          isDisabled={isSuspended || !canReachServer || photoPicker.isPicking}
          onPress={handleSubmit(saveProfile)}
        />
      }
    >
      <StatusBanner offlineMessage={t("editProfile.offline")} />
      <ScrollContent>
        <SuspendedBanner />
        <ProfilePhotoField
          displayName={user.displayName}
          photo={photo}
          photoPicker={photoPicker}
          isDisabled={isSuspended || photoPicker.isPicking}
          onChange={setEditedPhoto}
        />
        <TextField
          control={control}
          name="displayName"
          label={t("editProfile.name")}
          hint={t("editProfile.nameHint")}
          readOnly={isSuspended}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="course"
          label={t("editProfile.course")}
          placeholder={t("editProfile.coursePlaceholder")}
          readOnly={isSuspended}
          autoCapitalize="words"
        />
        <Text variant="small" color="text-muted" className="px-1.5">
          {t("editProfile.visibility")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
