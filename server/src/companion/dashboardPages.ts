import type { LocalDate } from "@quadmate/common/dates/localDate";
import { selectCurrentTimetable } from "@quadmate/common/timetable/selectCurrentTimetable";
import { WORDMARK } from "../pages/brand";
import { html, type Html } from "../pages/html";
import type { Page } from "../pages/sendPage";
import { readSyncedRecords } from "../records/readSyncedRecords";
import { loadTaskGroups } from "./companionTasks";
import { loadTimetable } from "./loadTimetable";
import { createTaskForm, type TaskForm } from "./taskForm";
import type { ViewContext } from "./viewContext";
import { renderUnpairForm } from "./views/elements";
import { renderAttendance } from "./views/renderAttendance";
import { renderTaskForm } from "./views/renderTaskForm";
import { renderTaskList } from "./views/renderTaskList";
import { renderWeek } from "./views/renderWeek";
import { createWeekCss } from "./views/weekCss";

const STYLESHEETS = ["controls.css", "dashboard.css", "week.css", "tasks.css"];

async function loadTaskPanel(
  context: ViewContext,
  form = createTaskForm(context.now, context.clock),
): Promise<Html> {
  const [groups, terms, allSubjects] = await Promise.all([
    loadTaskGroups(context),
    readSyncedRecords(context.user.id, "terms"),
    readSyncedRecords(context.user.id, "subjects"),
  ]);
  const { subjects } = selectCurrentTimetable(terms, allSubjects, []);

  return html`<section id="tasks" class="card" aria-label="Tasks">
    <h2>Tasks</h2>
    ${renderTaskForm(form, subjects, context.csrfToken)}
    ${renderTaskList(groups, allSubjects, context)}
    <p id="save-error" class="toast" role="alert" hidden>
      That didn’t save. Check your connection and try again.
    </p>
  </section>`;
}

/** The task panel alone, from which the dashboard's script takes what has changed. */
export async function loadTaskPage(context: ViewContext, form?: TaskForm): Promise<Page> {
  return { title: "Tasks", body: await loadTaskPanel(context, form), stylesheets: STYLESHEETS };
}

export async function loadDashboardPage(
  context: ViewContext,
  requestedDate: LocalDate | undefined,
): Promise<Page> {
  const { user, csrfToken, clock, now, timeZone } = context;
  const [timetable, taskPanel] = await Promise.all([
    loadTimetable(context, requestedDate),
    loadTaskPanel(context),
  ]);

  return {
    title: "Your week",
    stylesheets: STYLESHEETS,
    scripts: ["dashboard.js"],
    css: createWeekCss(timetable.week, clock.toLocalTime(now)),
    body: html`<header class="top-bar">
        ${WORDMARK}
        <strong class="user-name"><bdi>${user.displayName}</bdi></strong>
        ${renderUnpairForm("Unpair", csrfToken)}
      </header>
      <main class="dashboard">
        ${renderAttendance(timetable.attendances)} ${renderWeek(timetable, context)} ${taskPanel}
      </main>
      <footer class="muted small">
        Times are in ${timeZone.replaceAll("_", " ")}, your phone’s time zone when you paired.
      </footer>`,
  };
}
