import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../components/feedback/showToast";
import type { IconName } from "../../components/icons/Icon";
import { ListRow } from "../../components/lists/ListRow";
import { useDialogs } from "../../providers/DialogProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { THEME_PREFERENCES, type ThemePreference } from "../../theme/theme";

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: "theme-light-dark",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export function AppearanceRow() {
  const { t } = useTranslation("settings");
  const { preference, savePreference } = useTheme();
  const { showMenu } = useDialogs();

  function showThemeMenu() {
    showMenu({
      title: t("appearance.title"),
      items: THEME_PREFERENCES.map((option) => ({
        label: t(`appearance.${option}`),
        icon: THEME_ICONS[option],
        isSelected: option === preference,
        onPress: () => savePreference(option).catch(showErrorToast),
      })),
    });
  }

  return (
    <ListRow
      icon="theme-light-dark"
      title={t("appearance.title")}
      value={t(`appearance.${preference}`)}
      onPress={showThemeMenu}
    />
  );
}
