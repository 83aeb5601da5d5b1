import { passwordSchema } from "@quadmate/common/account/credentials";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { FieldError } from "../../components/inputs/Field";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { Credentials } from "../../services/account/authenticateUser";
import { EmailField, emailFieldSchema, PasswordField } from "./CredentialFields";
import { EmailCodeStep } from "./EmailCodeStep";
import { StepHeading } from "./StepHeading";
import { useCodeRequest } from "./useCodeRequest";
import { useFormSubmit } from "./useFormSubmit";

const newPasswordFormSchema = z.object({ email: emailFieldSchema, newPassword: passwordSchema });

interface NewPasswordFlowProps {
  variant: "createAccount" | "forgotPassword" | "changePassword";
  /** Editable, except in the `changePassword` variant. */
  email: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

/** Takes a new password, then the e-mailed code that allows the server to set it. */
export function NewPasswordFlow({
  variant,
  email,
  ...props
}: PropsWithChildren<NewPasswordFlowProps>) {
  const { t } = useTranslation("account");
  const form = useSchemaForm(newPasswordFormSchema, { email, newPassword: "" });
  const { requestCode, codeStepProps } = useCodeRequest();
  const [submitForm, isSubmitting] = useFormSubmit(form, (values) =>
    requestCode({ ...values, purpose: variant === "createAccount" ? "signUp" : "setPassword" }),
  );

  if (codeStepProps) return <EmailCodeStep {...codeStepProps} onSubmit={props.onSubmit} />;

  return (
    <Screen
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button label={t(`${variant}.submit`)} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        <StepHeading title={t(`${variant}.title`)} message={t(`${variant}.message`, { email })} />
        {variant !== "changePassword" && (
          <EmailField
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus("newPassword")}
          />
        )}
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t(`${variant}.passwordLabel`)}
          onSubmitEditing={() => submitForm()}
        />
        {props.children}
      </ScrollContent>
    </Screen>
  );
}
