import { resolveSubjectIcon } from "@quadmate/common/timetable/subjectAppearance";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useTheme } from "../../providers/ThemeProvider";
import { IconTile } from "./IconTile";

interface SubjectIconProps {
  subject: Pick<Subject, "colorIndex" | "iconName">;
  size?: number;
}

export function SubjectIcon({ subject, size }: SubjectIconProps) {
  const { getSubjectColors } = useTheme();
  return (
    <IconTile
      icon={resolveSubjectIcon(subject.iconName)}
      colors={getSubjectColors(subject.colorIndex)}
      size={size}
    />
  );
}
