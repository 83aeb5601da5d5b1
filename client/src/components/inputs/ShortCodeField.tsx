import { findShortCode } from "@quadmate/common/codes/findShortCode";
import { formatShortCode, SHORT_CODE_LENGTH } from "@quadmate/common/codes/shortCode";
import { getStringAsync } from "expo-clipboard";
import { useController, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { FONT_FAMILIES } from "../../theme/theme";
import { i18n } from "../../translations/i18n";
import { Button } from "../buttons/Button";
import { showToast } from "../feedback/showToast";
import type { ControlledFieldProps } from "./controlledField";
import { Field } from "./Field";
import { TextInput } from "./TextInput";

/** Validates the text of a `ShortCodeField` and outputs the normalised code. */
export const shortCodeFieldSchema = z
  .string()
  .transform(findShortCode)
  .pipe(z.string({ error: () => i18n.t("imports:code.invalid", { length: SHORT_CODE_LENGTH }) }));

const CODE_STYLE = { fontFamily: FONT_FAMILIES.display, fontSize: 19, letterSpacing: 2 };
/** Longer text was pasted, so it is reduced to the code that it contains. */
const MAX_TYPED_LENGTH = 12;

interface ShortCodeFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  name: FieldPathByValue<Values, string>;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** Takes a share, invite or pairing code: typed, pasted, or pasted with the message around it. */
export function ShortCodeField<Values extends FieldValues, Output>({
  control,
  name,
  autoFocus,
  onSubmitEditing,
  ...fieldProps
}: ShortCodeFieldProps<Values, Output>) {
  const { t } = useTranslation("imports");
  const { field, fieldState } = useController({ control, name });

  const [pasteCode] = useAsyncAction(async () => {
    const code = findShortCode(await getStringAsync());
    if (code) field.onChange(formatShortCode(code));
    else showToast({ message: t("code.nothingToPaste"), icon: "content-paste" });
  });

  function handleChangeText(text: string) {
    const code = text.length > MAX_TYPED_LENGTH ? findShortCode(text) : null;
    field.onChange(code ? formatShortCode(code) : text);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        label={fieldProps.label}
        value={field.value}
        hasError={fieldState.invalid}
        placeholder={t("code.placeholder")}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        style={CODE_STYLE}
        onBlur={field.onBlur}
        onChangeText={handleChangeText}
        onSubmitEditing={() => onSubmitEditing?.()}
        trailing={<Button variant="link" label={t("code.paste")} onPress={pasteCode} />}
      />
    </Field>
  );
}
