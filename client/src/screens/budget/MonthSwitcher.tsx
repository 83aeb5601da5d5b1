import { getMonthStartDate, shiftMonth, type Month } from "@quadmate/common/budget/months";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Text } from "../../components/text/Text";
import { useLocale } from "../../providers/LocaleProvider";

interface MonthSwitcherProps {
  month: Month;
  maximumMonth: Month;
  onChange: (month: Month) => void;
}

export function MonthSwitcher({ month, maximumMonth, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation("budget");
  const { formatDate } = useLocale();
  return (
    <View className="-mt-2 flex-row items-center px-1.5 pb-1">
      <IconButton
        icon="chevron-left"
        label={t("month.previous")}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text bold aria-live="polite" className="flex-1 text-center">
        {formatDate(getMonthStartDate(month), "monthWithYear")}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("month.next")}
        isDisabled={month >= maximumMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}
