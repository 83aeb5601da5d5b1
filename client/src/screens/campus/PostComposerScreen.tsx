import { MAX_POST_LENGTH, postSchema } from "@quadmate/common/campus/post";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow } from "../../components/lists/SelectionRows";
import { PhotoPreview } from "../../components/media/PhotoPreview";
import { usePhotoPicker } from "../../components/media/usePhotoPicker";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { LocalImage } from "../../interfaces/MediaServices";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { publishPost } from "../../services/campus/postOutbox";
import { i18n } from "../../translations/i18n";

const formSchema = postSchema
  .pick({ scope: true })
  .extend({
    text: z.string().trim().pipe(postSchema.shape.text),
    photo: z.custom<LocalImage | null>(),
  })
  .refine(({ text, photo }) => text !== "" || photo !== null, {
    path: ["text"],
    error: () => i18n.t("campus:composer.empty"),
  });

export function PostComposerScreen({ route, navigation }: ScreenProps<"PostComposer">) {
  const { kind } = route.params;
  const { t } = useTranslation("campus");
  const session = useSession();
  const { collegeName } = useCurrentUser();
  const isSuspended = useIsSuspended();
  const { choosePhoto, isPicking } = usePhotoPicker();
  const form = useSchemaForm(formSchema, { text: "", photo: null, scope: "campus" });
  const { text, photo, scope } = form.watch();
  const { length } = text.trim();
  const leaveForm = useDiscardGuard(length > 0 || photo !== null);

  const [submitPost, isSubmitting] = useAsyncAction(
    form.handleSubmit(async (values) => {
      await publishPost(session, { ...values, kind });
      leaveForm(() => navigation.popTo("Tabs", { screen: "Campus", params: { scope } }));
    }),
  );

  function setPhoto(nextPhoto: LocalImage | null) {
    form.setValue("photo", nextPhoto);
    form.clearErrors();
  }

  return (
    <Screen
      isModal
      title={t(`composer.title.${kind}`)}
      footer={
        <Button
          label={t(`composer.submit.${kind}`, { audience: t(`scopes.${scope}`) })}
          isLoading={isSubmitting}
          isDisabled={isSuspended || isPicking}
          onPress={submitPost}
        />
      }
    >
      <ScrollContent>
        <SuspendedBanner />
        <TextField
          control={form.control}
          name="text"
          multiline
          autoFocus={kind === "vibe"}
          label={t(`composer.label.${kind}`)}
          placeholder={t(`composer.placeholder.${kind}`)}
        />
        <View className="flex-row items-center">
          {!photo && (
            <Button
              isCompact
              variant="secondary"
              icon="image-outline"
              label={t("composer.addPhoto")}
              isLoading={isPicking}
              onPress={() => choosePhoto({ onPick: setPhoto })}
            />
          )}
          <Text
            variant="small"
            bold
            color={length > MAX_POST_LENGTH ? "danger" : "text-muted"}
            className="flex-1 px-1.5 text-right"
          >
            {t("composer.counter", { length, limit: MAX_POST_LENGTH })}
          </Text>
        </View>
        {photo && <PhotoPreview photo={photo} maxHeight={300} onRemove={() => setPhoto(null)} />}
        <ListCard title={t("composer.audience")}>
          {postSchema.shape.scope.options.map((option) => (
            <CheckRow
              key={option}
              role="radio"
              icon={option === "campus" ? "school-outline" : "earth"}
              title={t(`scopes.${option}`)}
              subtitle={t(`composer.audiences.${option}`, { collegeName })}
              isChecked={option === scope}
              onChange={() => form.setValue("scope", option)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
