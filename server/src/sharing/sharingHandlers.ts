import type { sharingOperations } from "@quadmate/common/sharing/sharingOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { getSharedTimetable, shareTimetable } from "./timetableShares";

export const sharingHandlers: HandlerTable<typeof sharingOperations> = {
  shareTimetable: requireUser("active", shareTimetable),
  getSharedTimetable: requireUser("member", getSharedTimetable),
};
