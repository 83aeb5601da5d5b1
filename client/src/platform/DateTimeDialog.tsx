import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "../components/buttons/Button";
import { Sheet } from "../components/sheets/Sheet";
import type { DateTimeDialogProps } from "../interfaces/CoreServices";
import { useLocale } from "../providers/LocaleProvider";
import { useTheme } from "../providers/ThemeProvider";

function AndroidDateTimeDialog(props: DateTimeDialogProps) {
  const { uses24HourClock } = useLocale();
  const confirmValue = useEffectEvent(props.onConfirm);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: props.initialValue,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      is24Hour: uses24HourClock,
      startOnYearSelection: props.startsWithYear,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDateTimeDialog(props: DateTimeDialogProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(props.initialValue);

  return (
    <Sheet title={props.title} onClose={props.onCancel} isDraggable={false}>
      <View className="items-center">
        <DateTimePicker
          mode={props.mode}
          display={props.mode === "date" && !props.startsWithYear ? "inline" : "spinner"}
          value={value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
        />
      </View>
      <Button label={t("actions.done")} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}

export const DateTimeDialog = Platform.OS === "android" ? AndroidDateTimeDialog : IosDateTimeDialog;
