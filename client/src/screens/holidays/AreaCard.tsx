import { AREA_LEVELS } from "@quadmate/common/holidays/holidayAreaSetting";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import type { HolidayLibrary } from "./HolidayLibraryGate";

/** One row for each level of `areaCode`, and one for the level below if it has any areas. */
export function AreaCard({
  library,
  areaCode,
}: {
  library: HolidayLibrary;
  areaCode: string | null;
}) {
  const { t } = useTranslation("holidays");
  const navigation = useNavigation();

  const rows = useMemo(() => {
    const codeParts = areaCode?.split(".") ?? [];
    return AREA_LEVELS.slice(0, codeParts.length + 1).flatMap((level, index) => {
      const parentCode = codeParts.slice(0, index).join(".") || null;
      const selectedCode = codeParts.slice(0, index + 1).join(".");
      const areas = library.listAreas(parentCode);
      const name = areas.find(({ code }) => code === selectedCode)?.name;
      return areas.length > 0 ? [{ level, parentCode, name }] : [];
    });
  }, [areaCode, library]);

  return (
    <ListCard>
      {rows.map(({ level, parentCode, name }) => (
        <ListRow
          key={level}
          icon={level === "country" ? "earth" : "map-marker-outline"}
          title={t(`import.${level}`)}
          value={name ?? t("import.choose")}
          onPress={() => navigation.navigate("HolidayArea", { level, parentCode })}
        />
      ))}
    </ListCard>
  );
}
