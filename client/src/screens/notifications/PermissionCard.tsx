import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconTile } from "../../components/icons/IconTile";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useTheme } from "../../providers/ThemeProvider";

const PERMISSION_STYLES = {
  granted: { icon: "bell-check-outline", tone: "success" },
  requestable: { icon: "bell-outline", tone: "accent" },
  blocked: { icon: "bell-off-outline", tone: "warning" },
} as const;

export function PermissionCard() {
  const { t } = useTranslation(["notifications", "common"]);
  const { tones } = useTheme();
  const { permission, enableNotifications } = useNotificationPermission();
  if (!permission) return null;

  const { icon, tone } = PERMISSION_STYLES[permission];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} colors={tones[tone]} size={48} />
        <View className="flex-1">
          <Text variant="heading">{t(`permission.${permission}.title`)}</Text>
          <Text variant="small" color="text-muted">
            {t(`permission.${permission}.message`)}
          </Text>
        </View>
      </View>
      {permission !== "granted" && (
        <Button
          isCompact
          label={t(
            permission === "blocked" ? "common:actions.openPhoneSettings" : "permission.allow",
          )}
          onPress={enableNotifications}
        />
      )}
    </Card>
  );
}
