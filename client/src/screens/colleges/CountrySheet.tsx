import { getCountryName, searchCountries } from "@quadmate/common/colleges/countries";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchInput } from "../../components/inputs/SearchInput";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow } from "../../components/lists/SelectionRows";
import { Sheet } from "../../components/sheets/Sheet";
import { Text } from "../../components/text/Text";
import { usePhoneCountry } from "./usePhoneCountry";

const MAX_ROW_COUNT = 30;

interface CountrySheetProps {
  country: string | undefined;
  onSelect: (country: string) => void;
  /** Called after selecting and after dismissing. */
  onClose: () => void;
}

export function CountrySheet(props: CountrySheetProps) {
  const { t } = useTranslation("account");
  return (
    <Sheet title={t("country.title")} onClose={props.onClose}>
      <CountrySearch {...props} />
    </Sheet>
  );
}

function CountrySearch({ country, onSelect, onClose }: CountrySheetProps) {
  const { t } = useTranslation("account");
  const phoneCountry = usePhoneCountry();
  const [query, setQuery] = useState("");
  const matches = searchCountries(query);
  const pinnedMatches = matches.filter((code) => code === country || code === phoneCountry);
  const countryCodes = [...new Set([...pinnedMatches, ...matches])].slice(0, MAX_ROW_COUNT);
  const hiddenCount = matches.length - countryCodes.length;

  return (
    <>
      <SearchInput label={t("country.search")} value={query} onChangeText={setQuery} />
      <ListCard>
        {countryCodes.map((countryCode) => (
          <CheckRow
            key={countryCode}
            role="radio"
            title={getCountryName(countryCode)}
            isChecked={countryCode === country}
            onChange={() => {
              onClose();
              onSelect(countryCode);
            }}
          />
        ))}
      </ListCard>
      {(hiddenCount > 0 || matches.length === 0) && (
        <Text variant="small" color="text-muted" className="text-center">
          {hiddenCount > 0 ? t("country.more", { count: hiddenCount }) : t("country.noMatch")}
        </Text>
      )}
    </>
  );
}
