import { MAX_MESSAGE_LENGTH } from "@quadmate/common/chats/message";
import { createLengthCheck } from "@quadmate/common/validation/fieldSchemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { TextField } from "../../components/inputs/TextField";
import { ListCard } from "../../components/lists/ListCard";
import { SwitchRow } from "../../components/lists/SelectionRows";
import { PhotoPreview } from "../../components/media/PhotoPreview";
import { FormSheet } from "../../components/sheets/FormSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { LocalImage } from "../../interfaces/MediaServices";
import { useServices } from "../../providers/ServicesProvider";
import type { ComposedContent } from "../../services/chats/sendMessages";
import { KIND_ICONS } from "../chats/messageIcons";

/** The height that the sheet's title and controls need beside the preview. */
const CONTROLS_HEIGHT = 420;

const formSchema = z.object({
  caption: z.string().trim().check(createLengthCheck(MAX_MESSAGE_LENGTH)),
});

export interface PickedPhoto {
  photo: LocalImage;
  /** The initial state of the view-once switch. */
  isViewOnce: boolean;
}

interface SendPhotoSheetProps extends PickedPhoto {
  onSend: (content: ComposedContent, photo: LocalImage) => void;
  onClose: () => void;
}

export function SendPhotoSheet({ photo, onSend, onClose, ...props }: SendPhotoSheetProps) {
  const { t } = useTranslation("chats");
  const { mediaFileSystem } = useServices();
  const { height } = useWindowDimensions();
  const [isViewOnce, setIsViewOnce] = useState(props.isViewOnce);
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, { caption: "" });

  const submitForm = handleSubmit(({ caption }) => {
    onSend(isViewOnce ? { kind: "viewonce" } : { kind: "photo", body: caption || null }, photo);
    onClose();
  });

  function discardPhoto() {
    mediaFileSystem.discardTemporaryFile(photo.uri);
    onClose();
  }

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={t(isViewOnce ? "kinds.viewonce" : "kinds.photo")}
      footer={<Button icon="send" label={t("photo.send")} onPress={submitForm} />}
      onClose={discardPhoto}
    >
      <PhotoPreview photo={photo} maxHeight={Math.max(120, height - CONTROLS_HEIGHT)} />
      <ListCard>
        <SwitchRow
          icon={KIND_ICONS.viewonce}
          title={t("photo.viewOnce")}
          subtitle={isViewOnce && t("photo.viewOnceDescription")}
          isChecked={isViewOnce}
          onChange={setIsViewOnce}
        />
      </ListCard>
      {!isViewOnce && (
        <TextField
          control={control}
          name="caption"
          label={t("photo.caption")}
          placeholder={t("photo.captionPlaceholder")}
        />
      )}
    </FormSheet>
  );
}
