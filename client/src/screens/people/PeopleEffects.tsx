import { useTranslation } from "react-i18next";
import { useRefusalToast } from "../../hooks/useRefusalToast";
import { blockOutboxHandler } from "../../services/people/blocks";
import { reportOutboxHandler } from "../../services/people/reports";

export function PeopleEffects() {
  const { t } = useTranslation("people");
  useRefusalToast(reportOutboxHandler, t("refused.report"));
  useRefusalToast(blockOutboxHandler, t("refused.block"));
  return null;
}
