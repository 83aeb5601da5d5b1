import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { addDaysToDate, fromMinuteOfDay } from "@quadmate/common/dates/localDate";
import { countTermWeeks, getWeekNumber } from "@quadmate/common/terms/termWeeks";
import type { BlockLayout, DayLayout } from "@quadmate/common/timetable/weekGeometry";
import { LOGO } from "../../pages/brand";
import { html, type Html } from "../../pages/html";
import type { CompanionTimetable } from "../loadTimetable";
import type { ViewContext } from "../viewContext";
import { renderIcon, type IconName } from "./elements";
import { getBlockElementId } from "./weekCss";

const MARK_BADGES: Record<MarkValue, { label: string; icon: IconName }> = {
  went: { label: "Went", icon: "check" },
  bunked: { label: "Bunked", icon: "cross" },
  cancelled: { label: "Cancelled", icon: "minus" },
};

function describeWeek({ term, weekStartDate }: CompanionTimetable, firstWeekday: number): string {
  if (!term) return "Timetable";
  const weekNumber = getWeekNumber(term, weekStartDate, firstWeekday);
  const weekCount = countTermWeeks(term, firstWeekday);
  const isInTerm = weekNumber >= 1 && weekNumber <= weekCount;
  return isInTerm ? `Week ${weekNumber} of ${weekCount} · ${term.name}` : `Outside ${term.name}`;
}

function renderMarkBadge(value: MarkValue): Html {
  const { label, icon } = MARK_BADGES[value];
  return html`<span
    class="mark"
    data-value="${value}"
    role="img"
    aria-label="${label}"
    title="${label}"
    >${renderIcon(icon)}</span
  >`;
}

function renderBlock(
  { occurrence }: BlockLayout,
  blockIndex: number,
  timetable: CompanionTimetable,
  { formatTime, formatTimeRange }: ViewContext,
): Html | null {
  const { start, end, room, subjectId } = occurrence.slot;
  const subject = timetable.subjectsById.get(subjectId);
  if (!subject) return null;

  const mark = timetable.marksById.get(occurrence.id);
  const roomSuffix = room === null ? "" : ` · ${room}`;
  return html`<li
    id="${getBlockElementId(occurrence.date, blockIndex)}"
    class="block subject-${subject.colorIndex}"
    title="${subject.name} · ${formatTimeRange(start, end)}${roomSuffix}"
  >
    <strong><bdi>${subject.name}</bdi></strong>
    <p class="block-time">${formatTime(start)}</p>
    <p class="block-room">${room}</p>
    ${mark ? renderMarkBadge(mark.value) : null}
  </li>`;
}

function renderDay(
  { date, holiday, blocks }: DayLayout,
  timetable: CompanionTimetable,
  context: ViewContext,
): Html {
  const isToday = date === context.today;
  return html`<div class="day" data-date="${date}" ${isToday && html`aria-current="date"`}>
    <h3>
      ${context.formatDate(date, "shortWeekday")} <span>${context.formatDate(date, "day")}</span>
    </h3>
    <ul>
      ${holiday ? html`<li class="holiday small">${holiday.name}</li>` : null}
      ${blocks.map((block, index) => renderBlock(block, index, timetable, context))}
    </ul>
  </div>`;
}

function renderEmptyWeek({ subjectsById }: CompanionTimetable): Html {
  const hasSubjects = subjectsById.size > 0;
  return html`<div class="empty-state">
    ${LOGO}
    <h2>${hasSubjects ? "No classes this week" : "No classes yet"}</h2>
    <p class="muted">
      ${hasSubjects ? "Use the arrows to see another week." : "Add your timetable in Academics on your phone, then reload this page."}
    </p>
  </div>`;
}

function renderGrid(timetable: CompanionTimetable, context: ViewContext): Html {
  const { days, hours } = timetable.week;
  return html`<div class="week-grid" role="group" aria-label="Classes" tabindex="0">
    <div class="hours muted" aria-hidden="true">
      ${hours.map((hour) => html`<p>${context.formatTime(fromMinuteOfDay(hour * 60))}</p>`)}
    </div>
    ${days.map((day) => renderDay(day, timetable, context))}
  </div>`;
}

export function renderWeek(timetable: CompanionTimetable, context: ViewContext): Html {
  const { week, weekStartDate } = timetable;
  const { startDate, endDate } = week.visibleRange;
  const isEmpty = week.days.every(({ blocks, holiday }) => blocks.length === 0 && !holiday);

  return html`<section class="week card" aria-label="Timetable">
    <header>
      <div>
        <h1>${context.formatDate(startDate, "short")} – ${context.formatDate(endDate, "short")}</h1>
        <p class="muted small">${describeWeek(timetable, context.firstWeekday)}</p>
      </div>
      <nav aria-label="Weeks">
        <a class="button secondary" href="?">Today</a>
        <a
          class="button neutral square"
          href="?week=${addDaysToDate(weekStartDate, -7)}"
          aria-label="Previous week"
          >${renderIcon("previous")}</a
        >
        <a
          class="button neutral square"
          href="?week=${addDaysToDate(weekStartDate, 7)}"
          aria-label="Next week"
          >${renderIcon("next")}</a
        >
      </nav>
    </header>
    ${isEmpty ? renderEmptyWeek(timetable) : renderGrid(timetable, context)}
  </section>`;
}
