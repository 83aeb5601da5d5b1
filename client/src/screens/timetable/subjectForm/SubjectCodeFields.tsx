import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "../../../components/inputs/TextField";
import { Text } from "../../../components/text/Text";
import type { SubjectFormValues } from "./subjectFormSchema";

export function SubjectCodeFields() {
  const { t } = useTranslation("timetable");
  const { control } = useFormContext<SubjectFormValues>();

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        {(["code", "section"] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`subjectForm.${name}`)}
            placeholder={t(`subjectForm.${name}Placeholder`)}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="small" color="text-muted" className="px-1.5">
        {t("subjectForm.codeHint")}
      </Text>
    </View>
  );
}
