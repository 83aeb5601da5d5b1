import { z } from "zod";
import type { SettingDefinition } from "../records/setting";

/** The code of the `HolidayArea` last chosen. Null stands for the phone's country. */
export const HOLIDAY_AREA_SETTING: SettingDefinition<string | null> = {
  id: "holidayArea",
  schema: z.string().nullable(),
  defaultValue: null,
};

export const AREA_LEVELS = ["country", "state", "region"] as const;
export type AreaLevel = (typeof AREA_LEVELS)[number];
