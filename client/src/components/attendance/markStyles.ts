import { attendanceMarkSchema, type MarkValue } from "@quadmate/common/attendance/attendanceMark";
import type { Tone } from "../../theme/theme";
import type { IconName } from "../icons/Icon";

export const MARK_VALUES = attendanceMarkSchema.shape.value.options;

export const MARK_STYLES: Record<MarkValue, { icon: IconName; tone: Tone }> = {
  went: { icon: "check-bold", tone: "success" },
  bunked: { icon: "close-thick", tone: "danger" },
  cancelled: { icon: "cancel", tone: "neutral" },
};
