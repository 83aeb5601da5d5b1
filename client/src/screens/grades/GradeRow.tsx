import type { CourseGrade } from "@quadmate/common/grades/courseGrade";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { IconTile } from "../../components/icons/IconTile";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";
import { useGradeFormatter } from "./useGradeFormatter";

const TILE_SIZE = 40;
const MAX_TILE_SCALE = 1.5;

interface GradeRowProps {
  grade: CourseGrade;
  isReplaced: boolean;
}

export const GradeRow = memo(function GradeRow({ grade, isReplaced }: GradeRowProps) {
  const { t } = useTranslation("grades");
  const navigation = useNavigation();
  const { formatCredits, formatNumber } = useGradeFormatter();
  const { gradePoint } = grade;
  const isGraded = typeof gradePoint === "number";
  const details = joinDetails(
    formatCredits(grade.credits),
    !isGraded && t(`results.${gradePoint}`),
    isReplaced && t("row.replaced"),
    !isReplaced && grade.replacedGradeId !== null && t("row.retake"),
  );

  return (
    <ListRow
      aria-label={joinDetails(
        grade.name,
        isGraded && t("row.grade", { grade: formatNumber(gradePoint) }),
        details,
      )}
      leading={
        isGraded ? (
          <GradeTile label={formatNumber(gradePoint)} isReplaced={isReplaced} />
        ) : (
          <PassFailTile isPassed={gradePoint === "pass"} />
        )
      }
      title={grade.name}
      subtitle={details}
      trailing={null}
      onPress={() => navigation.navigate("GradeForm", { gradeId: grade.id })}
    />
  );
});

/** Grows with the text that a tile holds. */
function useTileSize(): number {
  return TILE_SIZE * Math.min(useWindowDimensions().fontScale, MAX_TILE_SCALE);
}

function GradeTile({ label, isReplaced }: { label: string; isReplaced: boolean }) {
  const { soft, strong } = useTheme().tones[isReplaced ? "neutral" : "accent"];
  const size = useTileSize();
  return (
    <View
      className="items-center justify-center rounded-xl"
      style={{ width: size, height: size, backgroundColor: soft }}
    >
      <Text
        variant={label.length > 3 ? "caption" : "heading"}
        bold={label.length > 3}
        tint={strong}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </View>
  );
}

function PassFailTile({ isPassed }: { isPassed: boolean }) {
  const { tones } = useTheme();
  const size = useTileSize();
  return (
    <IconTile
      size={size}
      icon={isPassed ? "check-bold" : "close-thick"}
      colors={isPassed ? tones.success : tones.danger}
    />
  );
}
