import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { FieldError } from "../../components/inputs/Field";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAccountState } from "../../providers/AccountProvider";
import { EmailField, emailFieldSchema, PasswordField } from "./CredentialFields";
import { EmailCodeStep } from "./EmailCodeStep";
import { StepHeading } from "./StepHeading";
import { useAccountEmail } from "./useAccountEmail";
import { useCodeRequest } from "./useCodeRequest";
import { useFormAction, useFormSubmit } from "./useFormSubmit";
import { useSignIn } from "./useSignIn";

const signInFormSchema = z.object({ email: emailFieldSchema, password: z.string().min(1) });

export function SignInScreen() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const isSessionExpired = useAccountState().status === "signedIn";
  const form = useSchemaForm(signInFormSchema, { email: useAccountEmail(), password: "" });
  const { confirmAccountSwitch, signIn } = useSignIn();
  const { requestCode, codeStepProps } = useCodeRequest();

  const [submitPassword, isSigningIn] = useFormSubmit(form, async (credentials) => {
    if (await confirmAccountSwitch(credentials.email)) await signIn(credentials);
  });
  const [sendCode, isSendingCode] = useFormAction(form, async () => {
    if (!(await form.trigger("email", { shouldFocus: true }))) return;
    const email = emailFieldSchema.parse(form.getValues("email"));
    await requestCode({ email, purpose: "signIn", newPassword: null });
  });

  if (codeStepProps) return <EmailCodeStep {...codeStepProps} onSubmit={signIn} />;

  return (
    <Screen
      footer={
        <Button
          label={t("signIn.submit")}
          isLoading={isSigningIn}
          isDisabled={isSendingCode}
          onPress={submitPassword}
        />
      }
    >
      <ScrollContent>
        <StepHeading
          title={t(isSessionExpired ? "signIn.expiredTitle" : "signIn.title")}
          message={t(isSessionExpired ? "signIn.expiredMessage" : "signIn.message")}
        />
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("fields.password")}
          onSubmitEditing={() => submitPassword()}
        />
        <FieldError message={form.formState.errors.root?.message} />
        <Button
          variant="link"
          label={t("signIn.forgotPassword")}
          onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
          className="-my-2 -mr-2.5 self-end"
        />
        <Button
          variant="secondary"
          icon="email-fast-outline"
          label={t("signIn.sendCode")}
          isLoading={isSendingCode}
          isDisabled={isSigningIn}
          onPress={sendCode}
        />
      </ScrollContent>
    </Screen>
  );
}
