import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";

const MAX_TITLE_COUNT = 3;

export function InvalidEventsBanner({ titles }: { titles: readonly string[] }) {
  const { t } = useTranslation("imports");
  if (titles.length === 0) return null;

  const visibleTitles =
    titles.length > MAX_TITLE_COUNT ? [...titles.slice(0, MAX_TITLE_COUNT), "…"] : titles;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t("calendar.invalidEvents", { count: titles.length })}
      message={visibleTitles.join(", ")}
    />
  );
}
