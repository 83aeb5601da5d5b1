import { newCollegeSchema, type NewCollege } from "@quadmate/common/colleges/addedCollege";
import type { College } from "@quadmate/common/colleges/college";
import { getCountryName } from "@quadmate/common/colleges/countries";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { SelectField } from "../../components/inputs/SelectField";
import { TextField } from "../../components/inputs/TextField";
import { ListCard } from "../../components/lists/ListCard";
import { Sheet } from "../../components/sheets/Sheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { CollegeRow } from "./CollegeRow";
import { CountrySheet } from "./CountrySheet";
import type { CollegeDirectory } from "./useCollegeDirectory";
import { useCollegeSearch } from "./useCollegeSearch";
import { usePhoneCountry } from "./usePhoneCountry";

const MAX_SIMILAR_COUNT = 2;

interface AddCollegeSheetProps {
  directory: CollegeDirectory;
  /** The sheet stays mounted while closed, so that dismissing it keeps what was typed. */
  isOpen: boolean;
  /** Fills the name until it is edited. */
  query: string;
  onConfirm: (college: College | NewCollege) => void;
  onClose: () => void;
}

export function AddCollegeSheet(props: AddCollegeSheetProps) {
  const { directory, isOpen, query, onConfirm, onClose } = props;
  const { t } = useTranslation("account");
  const phoneCountry = usePhoneCountry() ?? "";
  const form = useSchemaForm(newCollegeSchema, { name: "", city: "", country: phoneCountry });
  const [name, country] = useWatch({ control: form.control, name: ["name", "country"] });
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const isNameEdited = form.formState.dirtyFields.name;

  useEffect(() => {
    if (isOpen && !isNameEdited) form.reset({ ...form.getValues(), name: query });
  }, [form, isNameEdited, isOpen, query]);

  if (!isOpen) return null;
  if (isChoosingCountry) {
    return (
      <CountrySheet
        country={country}
        onSelect={(countryCode) => form.setValue("country", countryCode, { shouldValidate: true })}
        onClose={() => setIsChoosingCountry(false)}
      />
    );
  }

  return (
    <Sheet
      title={t("addCollege.title")}
      message={t("addCollege.message")}
      onClose={onClose}
      footer={
        <Button
          label={t("addCollege.submit")}
          onPress={form.handleSubmit((college) => onConfirm(college))}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t("addCollege.name")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("city")}
      />
      <View className="flex-row gap-3">
        <TextField
          control={form.control}
          name="city"
          label={t("addCollege.city")}
          autoCapitalize="words"
          className="flex-1"
        />
        <SelectField
          label={t("college.country")}
          valueLabel={country ? getCountryName(country) : null}
          error={form.formState.errors.country?.message}
          onPress={() => setIsChoosingCountry(true)}
          className="flex-1"
        />
      </View>
      {name.trim() !== "" && (
        <SimilarColleges directory={directory} name={name} country={country} onSelect={onConfirm} />
      )}
    </Sheet>
  );
}

interface SimilarCollegesProps {
  directory: CollegeDirectory;
  name: string;
  country: string;
  onSelect: (college: College) => void;
}

/** A duplicate would split a campus in two, so existing matches are offered first. */
function SimilarColleges({ directory, name, country, onSelect }: SimilarCollegesProps) {
  const { t } = useTranslation("account");
  const { colleges } = useCollegeSearch(directory, name, country);
  if (colleges.length === 0) return null;
  return (
    <ListCard title={t("addCollege.similar")}>
      {colleges.slice(0, MAX_SIMILAR_COUNT).map((college) => (
        <CollegeRow key={college.id} college={college} onSelect={onSelect} />
      ))}
    </ListCard>
  );
}
