import { getCountryName } from "@quadmate/common/colleges/countries";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { CountrySheet } from "./CountrySheet";

interface CountryFilterProps {
  country: string | undefined;
  onChange: (country: string | undefined) => void;
}

export function CountryFilter({ country, onChange }: CountryFilterProps) {
  const { t } = useTranslation("account");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          label={t("college.allCountries")}
          isSelected={country === undefined}
          onPress={() => onChange(undefined)}
        />
        <Chip
          icon="earth"
          label={country ? getCountryName(country) : t("college.pickCountry")}
          isSelected={country !== undefined}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      {isOpen && (
        <CountrySheet country={country} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
