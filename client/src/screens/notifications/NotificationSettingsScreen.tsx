import { MINUTE_MS } from "@quadmate/common/dates/durations";
import {
  AFTER_CLASS_SETTING,
  BEFORE_CLASS_SETTING,
  CLASS_LEAD_MINUTES_OPTIONS,
  CLASS_LEAD_MINUTES_SETTING,
  MESSAGE_NOTIFICATION_SETTINGS,
  TASK_REMINDERS_SETTING,
} from "@quadmate/common/notifications/notificationSettings";
import type { SettingDefinition } from "@quadmate/common/records/setting";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/icons/Icon";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { SwitchRow } from "../../components/lists/SelectionRows";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useSetting } from "../../hooks/useSetting";
import { useDialogs } from "../../providers/DialogProvider";
import { formatDuration } from "../../translations/formatDuration";
import { PermissionCard } from "./PermissionCard";

export function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications");
  const [requestPermission] = useAsyncAction(useNotificationPermission().requestPermission);
  const [isBeforeClassEnabled] = useSetting(BEFORE_CLASS_SETTING);

  return (
    <Screen title={t("title")}>
      <ScrollContent>
        <PermissionCard />
        <ListCard title={t("settings.study")}>
          <SettingSwitchRow
            setting={TASK_REMINDERS_SETTING}
            icon="flag-outline"
            title={t("kinds.taskReminder")}
            subtitle={t("settings.taskReminder")}
            onEnable={requestPermission}
          />
          <SettingSwitchRow
            setting={BEFORE_CLASS_SETTING}
            icon="map-marker-outline"
            title={t("kinds.beforeClass")}
            subtitle={t("settings.beforeClass")}
            onEnable={requestPermission}
          />
          {isBeforeClassEnabled && <LeadTimeRow />}
          <SettingSwitchRow
            setting={AFTER_CLASS_SETTING}
            icon="calendar-check-outline"
            title={t("kinds.afterClass")}
            subtitle={t("settings.afterClass")}
            onEnable={requestPermission}
          />
        </ListCard>
        <ListCard title={t("kinds.message")}>
          <SettingSwitchRow
            setting={MESSAGE_NOTIFICATION_SETTINGS.dm}
            icon="chat-outline"
            title={t("settings.dm")}
          />
          <SettingSwitchRow
            setting={MESSAGE_NOTIFICATION_SETTINGS.group}
            icon="account-multiple-outline"
            title={t("settings.group")}
          />
          <SettingSwitchRow
            setting={MESSAGE_NOTIFICATION_SETTINGS.lecture}
            icon="school-outline"
            title={t("settings.lecture")}
          />
        </ListCard>
        <Text variant="small" color="text-muted" className="px-1.5">
          {t("settings.messageLimit")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

interface SettingSwitchRowProps {
  setting: SettingDefinition<boolean>;
  icon: IconName;
  title: string;
  subtitle?: string;
  onEnable?: () => void;
}

function SettingSwitchRow({ setting, onEnable, ...rowProps }: SettingSwitchRowProps) {
  const [isEnabled, saveIsEnabled] = useSetting(setting);
  return (
    <SwitchRow
      {...rowProps}
      isChecked={isEnabled}
      onChange={(isChecked) => {
        saveIsEnabled(isChecked);
        if (isChecked) onEnable?.();
      }}
    />
  );
}

function LeadTimeRow() {
  const { t } = useTranslation("notifications");
  const { showMenu } = useDialogs();
  const [leadMinutes, saveLeadMinutes] = useSetting(CLASS_LEAD_MINUTES_SETTING);

  function formatLeadTime(minutes: number): string {
    return t("settings.leadTimeValue", { duration: formatDuration(minutes * MINUTE_MS) });
  }

  function showLeadTimeMenu() {
    showMenu({
      title: t("kinds.beforeClass"),
      items: CLASS_LEAD_MINUTES_OPTIONS.map((minutes) => ({
        label: formatLeadTime(minutes),
        isSelected: minutes === leadMinutes,
        onPress: () => saveLeadMinutes(minutes),
      })),
    });
  }

  return (
    <ListRow
      icon="timer-outline"
      title={t("settings.leadTime")}
      value={formatLeadTime(leadMinutes)}
      onPress={showLeadTimeMenu}
    />
  );
}
