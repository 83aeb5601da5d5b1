import { getCurrencyName } from "@quadmate/common/money/currencies";
import { searchCurrencies } from "@quadmate/common/money/searchCurrencies";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchInput } from "../../components/inputs/SearchInput";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow } from "../../components/lists/SelectionRows";
import { Sheet } from "../../components/sheets/Sheet";
import { Text } from "../../components/text/Text";
import { useDeviceCurrency } from "./useMoney";

interface CurrencySheetProps {
  currency: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps) {
  const { t } = useTranslation("budget");
  return (
    <Sheet title={t("currency.label")} onClose={props.onClose}>
      <CurrencySearch {...props} />
    </Sheet>
  );
}

function CurrencySearch({ currency, onChange, onClose }: CurrencySheetProps) {
  const { t } = useTranslation("budget");
  const [query, setQuery] = useState("");
  const codes = searchCurrencies(query, [currency, useDeviceCurrency()]);

  function selectCurrency(code: string) {
    onClose();
    onChange(code);
  }

  return (
    <View className="min-h-96 gap-3">
      <SearchInput label={t("currency.search")} value={query} onChangeText={setQuery} />
      <ListCard>
        {codes.map((code) => (
          <CheckRow
            key={code}
            role="radio"
            title={getCurrencyName(code)}
            value={code}
            isChecked={code === currency}
            onChange={() => selectCurrency(code)}
          />
        ))}
      </ListCard>
      {codes.length === 0 && (
        <Text color="text-muted" className="px-4 text-center">
          {t("currency.noMatch")}
        </Text>
      )}
    </View>
  );
}
