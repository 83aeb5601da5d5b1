import type { College } from "@quadmate/common/colleges/college";
import { getCountryName } from "@quadmate/common/colleges/countries";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/icons/IconTile";
import { CheckRow } from "../../components/lists/SelectionRows";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { getColorIndex } from "../../theme/theme";

interface CollegeRowProps {
  college: College;
  isSelected?: boolean;
  matchesEmail?: boolean;
  onSelect: (college: College) => void;
}

export function CollegeRow({
  college,
  isSelected = false,
  matchesEmail,
  onSelect,
}: CollegeRowProps) {
  const { t } = useTranslation("account");
  const colors = useTheme().getSubjectColors(getColorIndex(college.id));
  const isNarrow = useIsNarrowLayout();
  const location = [college.city, getCountryName(college.country)].filter(Boolean).join(", ");
  const subtitleLines = [
    location,
    matchesEmail && t("college.matchesEmail"),
    college.isAdded && t("college.addedByStudent"),
  ];

  return (
    <CheckRow
      role="radio"
      title={college.name}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      leading={!isNarrow && <IconTile icon="bank-outline" colors={colors} />}
      isChecked={isSelected}
      onChange={() => onSelect(college)}
    />
  );
}
