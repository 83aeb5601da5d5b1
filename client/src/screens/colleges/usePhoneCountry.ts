import { countryCodeSchema } from "@quadmate/common/colleges/countries";
import { useLocale } from "../../providers/LocaleProvider";

/** Undefined if the phone's region is unset or is not a country, such as `419` (Latin America). */
export function usePhoneCountry(): string | undefined {
  return countryCodeSchema.safeParse(useLocale().regionCode).data;
}
