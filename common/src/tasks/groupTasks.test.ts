import { buildTask } from "../../../dev/fixtures/buildTask";
import { toInstant } from "../dates/localDate";
import { listTaskGroups, type TaskFilter } from "./groupTasks";
import type { Task } from "./task";

const NOW = toInstant("2027-03-10", "11:30").getTime();

function listTaskIds(tasks: Task[], filter: TaskFilter): string[] {
  return listTaskGroups(tasks, filter, NOW).flatMap((group) => group.tasks.map(({ id }) => id));
}

it.each([
  ["2027-03-10", "11:29", "overdue"],
  ["2027-03-10", "11:30", "today"],
  ["2027-03-10", "23:59", "today"],
  ["2027-03-11", "00:00", "nextSevenDays"],
  ["2027-03-17", "23:59", "nextSevenDays"],
  ["2027-03-18", "00:00", "later"],
])("groups a task due on %s at %s as %s", (date, time, name) => {
  const task = buildTask({ dueAt: toInstant(date, time).getTime() });

  expect(listTaskGroups([task], "all", NOW)).toEqual([{ name, tasks: [task] }]);
});

it.each<[TaskFilter, string[]]>([
  ["all", ["essay", "exam", "report"]],
  ["assignment", ["essay", "report"]],
  ["exam", ["exam"]],
  ["done", ["done-later", "done-earlier"]],
])("lists filter %s as %j", (filter, expectedIds) => {
  const tasks = [
    buildTask({ id: "report", dueAt: NOW + 3 }),
    buildTask({ id: "essay", dueAt: NOW + 1 }),
    buildTask({ id: "exam", dueAt: NOW + 2, type: "exam" }),
    buildTask({ id: "done-earlier", dueAt: NOW - 2, done: true }),
    buildTask({ id: "done-later", dueAt: NOW - 1, done: true }),
  ];

  expect(listTaskIds(tasks, filter)).toEqual(expectedIds);
});
