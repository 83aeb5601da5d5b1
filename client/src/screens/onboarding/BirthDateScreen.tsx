import { ageClaimSchema, calculateAge, EARLIEST_BIRTH_DATE } from "@quadmate/common/account/age";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { DateField } from "../../components/inputs/DateTimeFields";
import { FieldError } from "../../components/inputs/Field";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useToday } from "../../hooks/useNow";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAccountController } from "../../providers/AccountProvider";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import type { SignedOutScreenProps } from "../../routes/signedOutParams";
import { StepHeading } from "../account/StepHeading";
import { useFormSubmit } from "../account/useFormSubmit";
import { CakeIllustration } from "./CakeIllustration";
import { OnboardingProgress } from "./OnboardingProgress";
import { useSignUp } from "./useSignUp";

const birthDateFormSchema = ageClaimSchema.pick({ birthDate: true });

export function BirthDateScreen({ navigation }: SignedOutScreenProps<"BirthDate">) {
  const { t } = useTranslation(["account", "common"]);
  const accountController = useAccountController();
  const { confirmAction } = useDialogs();
  const { formatDate } = useLocale();
  const { confirmAge } = useSignUp();
  const today = useToday();
  const form = useSchemaForm(birthDateFormSchema, { birthDate: "" });

  const [submitForm, isSubmitting] = useFormSubmit(form, async ({ birthDate }) => {
    const isConfirmed = await confirmAction({
      title: t("birthDate.confirmTitle", { date: formatDate(birthDate, "longWithYear") }),
      message: t("birthDate.confirmMessage", { count: calculateAge(birthDate, today) }),
      confirmLabel: t("birthDate.confirm"),
      cancelLabel: t("birthDate.change"),
    });
    if (!isConfirmed) return;
    await confirmAge(birthDate);
    navigation.navigate("CollegePick", { birthDate });
  });

  async function leaveSignUp() {
    const isConfirmed = await confirmAction({
      title: t("onboarding.leaveTitle"),
      message: t("onboarding.leaveMessage"),
      confirmLabel: t("onboarding.leave"),
      cancelLabel: t("onboarding.stay"),
    });
    if (isConfirmed) await accountController.signOut();
  }

  return (
    <Screen
      title={<OnboardingProgress stepNumber={1} />}
      onBack={leaveSignUp}
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button
            label={t("common:actions.continue")}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <StepHeading title={t("birthDate.title")} message={t("birthDate.message")} />
        <CakeIllustration />
        <DateField
          control={form.control}
          name="birthDate"
          label={t("birthDate.label")}
          placeholder={t("birthDate.placeholder")}
          dateStyle="longWithYear"
          minimumDate={EARLIEST_BIRTH_DATE}
          maximumDate={today}
          startsWithYear
        />
      </ScrollContent>
    </Screen>
  );
}
