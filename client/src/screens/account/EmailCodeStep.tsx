import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@quadmate/common/account/credentials";
import { usePreventRemove } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { FieldError } from "../../components/inputs/Field";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { Credentials } from "../../services/account/authenticateUser";
import { i18n } from "../../translations/i18n";
import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";
import { StepHeading } from "./StepHeading";
import type { SentCode } from "./useCodeRequest";
import { useFormAction, useFormSubmit } from "./useFormSubmit";

const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, {
    error: () => i18n.t("code.incomplete", { ns: "account", count: CODE_LENGTH }),
  }),
});

interface EmailCodeStepProps {
  sentCode: SentCode;
  onSubmit: (credentials: Credentials) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

/** Replaces the form that requested the code. Going back returns to that form. */
export function EmailCodeStep({ sentCode, ...props }: EmailCodeStepProps) {
  const { t } = useTranslation(["account", "common"]);
  const { email, newPassword, sentAt } = sentCode;
  const form = useSchemaForm(codeFormSchema, { code: "" });
  const { field, fieldState } = useController({ control: form.control, name: "code" });
  const error = fieldState.error?.message ?? form.formState.errors.root?.message;

  const [submitCode, isSubmitting] = useFormSubmit(form, ({ code }) =>
    props.onSubmit({ email, code, newPassword }),
  );
  const [resendCode, isResending] = useFormAction(form, async () => {
    await props.onResend();
    form.reset();
    showToast({ message: t("code.resent"), icon: "email-outline" }, "top");
  });
  usePreventRemove(!isSubmitting, props.onBack);

  function changeCode(code: string) {
    form.clearErrors();
    form.setValue("code", code);
    if (code.length === CODE_LENGTH && code !== field.value) void submitCode();
  }

  return (
    <Screen onBack={props.onBack}>
      <ScrollContent>
        <StepHeading
          title={t("code.title")}
          message={t("code.message", {
            email,
            digitCount: CODE_LENGTH,
            minuteCount: CODE_LIFETIME_MINUTES,
          })}
        />
        <CodeInput code={field.value} hasError={error !== undefined} onChange={changeCode} />
        <FieldError message={error} />
        <Button
          label={t("common:actions.continue")}
          isLoading={isSubmitting}
          onPress={submitCode}
          className="-mb-2 mt-2"
        />
        <ResendCodeButton sentAt={sentAt} isLoading={isResending} onPress={resendCode} />
      </ScrollContent>
    </Screen>
  );
}
