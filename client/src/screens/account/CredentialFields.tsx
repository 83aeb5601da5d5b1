import { emailSchema, MIN_PASSWORD_LENGTH } from "@quadmate/common/account/credentials";
import { useState, type ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { IconButton } from "../../components/buttons/IconButton";
import { TextField } from "../../components/inputs/TextField";
import { i18n } from "../../translations/i18n";

type FieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof TextField<Values, Output>
>;

/** `emailSchema` with one message for every way in which it can fail. */
export const emailFieldSchema = z
  .string()
  .refine((text) => emailSchema.safeParse(text).success, {
    error: () => i18n.t("fields.emailInvalid", { ns: "account" }),
  })
  .pipe(emailSchema);

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("account");
  return (
    <TextField
      label={t("fields.email")}
      placeholder={t("fields.emailPlaceholder")}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation("account");
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      hint={isNew ? t("fields.passwordHint", { count: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          color="text-muted"
          label={t(isVisible ? "fields.hidePassword" : "fields.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
