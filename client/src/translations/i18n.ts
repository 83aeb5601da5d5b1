import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import attendance from "./en/attendance.json";
import budget from "./en/budget.json";
import campus from "./en/campus.json";
import chats from "./en/chats.json";
import common from "./en/common.json";
import dataRights from "./en/dataRights.json";
import grades from "./en/grades.json";
import holidays from "./en/holidays.json";
import imports from "./en/imports.json";
import media from "./en/media.json";
import moderation from "./en/moderation.json";
import notifications from "./en/notifications.json";
import pairing from "./en/pairing.json";
import people from "./en/people.json";
import settings from "./en/settings.json";
import splits from "./en/splits.json";
import tasks from "./en/tasks.json";
import timetable from "./en/timetable.json";
import today from "./en/today.json";

const ENGLISH_RESOURCES = {
  account,
  attendance,
  budget,
  campus,
  chats,
  common,
  dataRights,
  grades,
  holidays,
  imports,
  media,
  moderation,
  notifications,
  pairing,
  people,
  settings,
  splits,
  tasks,
  timetable,
  today,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ENGLISH_RESOURCES;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: ENGLISH_RESOURCES },
  defaultNS: "common",
  // Lets `errors.<reason>` resolve in whichever feature defines it.
  fallbackNS: Object.keys(ENGLISH_RESOURCES),
  initAsync: false,
  interpolation: { escapeValue: false },
});
