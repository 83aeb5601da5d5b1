import { DAY_MS } from "@quadmate/common/dates/durations";
import { addDaysToDate, toInstant, toLocalDate } from "@quadmate/common/dates/localDate";
import type { Task } from "@quadmate/common/tasks/task";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { buildTask } from "../fixtures/buildTask";
import type { SeedContext } from "./seedPeople";

export async function seedTasks({ now, people }: SeedContext): Promise<void> {
  function getInstant(dayOffset: number, time: string): number {
    return toInstant(addDaysToDate(toLocalDate(now), dayOffset), time).getTime();
  }

  const labReportDueAt = getInstant(2, "17:00");
  const tasks: Partial<Task>[] = [
    {
      title: "Problem set 3",
      subjectId: "linear-algebra",
      dueAt: getInstant(-7, "23:59"),
      done: true,
    },
    { title: "ER diagram", subjectId: "databases", dueAt: getInstant(-4, "17:00"), done: true },
    { title: "Problem set 4", subjectId: "linear-algebra", dueAt: getInstant(0, "23:59") },
    {
      title: "Optics lab report",
      subjectId: "physics-lab",
      dueAt: labReportDueAt,
      remindAt: labReportDueAt - DAY_MS,
    },
    { title: "Midterm", subjectId: "algorithms", type: "exam", dueAt: getInstant(6, "09:00") },
    { title: "Schema design", subjectId: "databases", dueAt: getInstant(12, "23:59") },
    { title: "Essay on inflation", subjectId: "economics", dueAt: getInstant(19, "23:59") },
  ];
  const records = tasks.map((task, index) => buildTask({ id: `task-${index + 1}`, ...task }));
  await writeSyncedRecords(people.asha.id, "tasks", records, now);
}
