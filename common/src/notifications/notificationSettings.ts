import { z } from "zod";
import type { SettingDefinition } from "../records/setting";

function defineSwitch(id: string, defaultValue: boolean): SettingDefinition<boolean> {
  return { id, schema: z.boolean(), defaultValue };
}

export const TASK_REMINDERS_SETTING = defineSwitch("notifyTaskReminders", true);
export const BEFORE_CLASS_SETTING = defineSwitch("notifyBeforeClass", false);
export const AFTER_CLASS_SETTING = defineSwitch("notifyAfterClass", false);

export const CLASS_LEAD_MINUTES_OPTIONS = [5, 10, 15, 30, 60];

export const CLASS_LEAD_MINUTES_SETTING: SettingDefinition<number> = {
  id: "classLeadMinutes",
  schema: z.literal(CLASS_LEAD_MINUTES_OPTIONS),
  defaultValue: 10,
};

/** By conversation type. */
export const MESSAGE_NOTIFICATION_SETTINGS = {
  dm: defineSwitch("notifyDirectMessages", true),
  group: defineSwitch("notifyGroupMessages", true),
  lecture: defineSwitch("notifyLectureMessages", true),
};
