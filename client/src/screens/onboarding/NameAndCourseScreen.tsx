import { profileFormSchema } from "@quadmate/common/people/profileForm";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FieldError } from "../../components/inputs/Field";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { SignedOutScreenProps } from "../../routes/signedOutParams";
import { StepHeading } from "../account/StepHeading";
import { TermsConsent } from "../account/TermsConsent";
import { useFormSubmit } from "../account/useFormSubmit";
import { OnboardingProgress } from "./OnboardingProgress";
import { ProfilePreview } from "./ProfilePreview";
import { useSignUp } from "./useSignUp";

export function NameAndCourseScreen({ route }: SignedOutScreenProps<"NameAndCourse">) {
  const { t } = useTranslation("account");
  const { birthDate, college, collegeName } = route.params;
  const { completeSignUp } = useSignUp();
  const form = useSchemaForm(profileFormSchema, { displayName: "", course: "" });
  const [name, course] = useWatch({ control: form.control, name: ["displayName", "course"] });
  const [submitForm, isSubmitting] = useFormSubmit(form, (values) =>
    completeSignUp({ ...values, birthDate, college }),
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={<OnboardingProgress stepNumber={3} />}
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button label={t("profile.submit")} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        <StepHeading title={t("profile.title")} message={t("profile.message")} />
        <TextField
          control={form.control}
          name="displayName"
          label={t("profile.name")}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("course")}
        />
        <TextField
          control={form.control}
          name="course"
          label={t("profile.course")}
          placeholder={t("profile.coursePlaceholder")}
          hint={t("profile.courseHint")}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <ProfilePreview name={name.trim()} course={course.trim()} collegeName={collegeName} />
        {/* A sign-up that began with a sign-in code has not shown the terms yet. */}
        <TermsConsent />
      </ScrollContent>
    </Screen>
  );
}
