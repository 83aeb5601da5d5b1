import { countDaysBetween } from "@quadmate/common/dates/localDate";
import type { TaskGroup } from "@quadmate/common/tasks/groupTasks";
import type { Task } from "@quadmate/common/tasks/task";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { html, type Html } from "../../pages/html";
import type { ViewContext } from "../viewContext";
import { renderIcon, renderIntentFields } from "./elements";

const GROUP_TITLES: Record<TaskGroup["name"], string> = {
  overdue: "Overdue",
  today: "Today",
  nextSevenDays: "Next 7 days",
  later: "Later",
  done: "Recently done",
};

const DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

function formatDueTime(
  dueAt: number,
  { clock, today, formatDate, formatTime }: ViewContext,
): string {
  const date = clock.toLocalDate(dueAt);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const dayName =
    DAY_NAMES.get(countDaysBetween(today, date)) ??
    formatDate(date, isThisYear ? "medium" : "shortWithYear");
  return `${dayName}, ${formatTime(clock.toLocalTime(dueAt))}`;
}

function renderTask(task: Task, subjects: Subject[], context: ViewContext): Html {
  const subject = subjects.find(({ id }) => id === task.subjectId);
  return html`<li class="task">
    <form method="post" action="?">
      ${renderIntentFields("setTaskDone", context.csrfToken)}
      <input type="hidden" name="taskId" value="${task.id}" />
      <input type="hidden" name="done" value="${String(!task.done)}" />
      <button
        id="task-${task.id}"
        role="checkbox"
        aria-checked="${String(task.done)}"
        aria-label="${task.title}"
      >
        ${renderIcon("check")}
      </button>
    </form>
    <div>
      <strong><bdi>${task.title}</bdi></strong>
      <p class="task-details muted small">
        <span class="due-time">${formatDueTime(task.dueAt, context)}</span>
        ${task.type === "exam" && html`<span class="badge exam">Exam</span>`}
        ${subject ? html`<span class="badge subject-${subject.colorIndex}">${subject.name}</span>` : null}
      </p>
    </div>
  </li>`;
}

export function renderTaskList(
  groups: TaskGroup[],
  subjects: Subject[],
  context: ViewContext,
): Html {
  return html`<div id="task-list">
    ${
      groups.length === 0 &&
      html`<div class="empty-state">
        <strong>Nothing due</strong>
        <p class="muted small">Tasks you add here show up on your phone.</p>
      </div>`
    }
    ${groups.map(
      ({ name, tasks }) =>
        html`<section class="task-group" data-name="${name}" aria-label="${GROUP_TITLES[name]}">
          <h3 class="muted small">${GROUP_TITLES[name]}</h3>
          <ul>
            ${tasks.map((task) => renderTask(task, subjects, context))}
          </ul>
        </section>`,
    )}
  </div>`;
}
