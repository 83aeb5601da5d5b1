import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { useTranslation } from "react-i18next";
import { Badge } from "../feedback/Badge";
import { MARK_STYLES } from "./markStyles";

export function MarkBadge({ value }: { value: MarkValue | null }) {
  const { t } = useTranslation("attendance");
  if (!value) return <Badge tone="warning" label={t("marks.unmarked")} />;
  return <Badge tone={MARK_STYLES[value].tone} label={t(`marks.${value}`)} />;
}
