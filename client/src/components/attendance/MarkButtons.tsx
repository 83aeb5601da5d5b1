import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useRecord } from "../../hooks/useRecords";
import type { ColorName } from "../../theme/theme";
import { Icon } from "../icons/Icon";
import { Text } from "../text/Text";
import { MARK_STYLES } from "./markStyles";

type ButtonStyles = Record<"went" | "bunked" | "unselected", { fill: string; color: ColorName }>;

const STANDARD_STYLES: ButtonStyles = {
  went: { fill: "bg-success", color: "on-accent" },
  bunked: { fill: "bg-danger", color: "on-accent" },
  unselected: { fill: "bg-surface", color: "text" },
};

const HERO_STYLES: ButtonStyles = {
  went: { fill: "bg-hero-success", color: "hero" },
  bunked: { fill: "bg-hero-danger", color: "hero" },
  unselected: { fill: "bg-white/15", color: "on-hero" },
};

interface MarkButtonsProps {
  occurrence: ClassOccurrence;
  subjectName: string;
  variant: "compact" | "wide" | "hero";
}

export function MarkButtons({ occurrence, subjectName, variant }: MarkButtonsProps) {
  const { t } = useTranslation("attendance");
  const { markClasses } = useClassMarking();
  const mark = useRecord("attendanceMarks", occurrence.id);
  const styles = variant === "hero" ? HERO_STYLES : STANDARD_STYLES;
  const isCompact = variant === "compact";

  return (
    <View className={`flex-row ${isCompact ? "gap-1.5" : "shrink grow gap-2"}`}>
      {(["went", "bunked"] as const).map((value) => {
        const isSelected = mark?.value === value;
        const { fill, color } = styles[isSelected ? value : "unselected"];
        return (
          <Pressable
            key={value}
            role="button"
            aria-label={`${t(`marks.${value}`)}, ${subjectName}`}
            aria-selected={isSelected}
            onPress={() => markClasses([toMarkTarget(occurrence)], value)}
            className={`min-h-11 flex-row items-center justify-center rounded-[14px] px-2.5 active:opacity-70 ${fill} ${isCompact ? "gap-1" : "flex-1 gap-1.5"}`}
          >
            {(isSelected || !isCompact) && (
              <Icon name={MARK_STYLES[value].icon} size={16} color={color} />
            )}
            <Text
              variant={isCompact ? "small" : "body"}
              bold
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink"
            >
              {t(`marks.${value}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
