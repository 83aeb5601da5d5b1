import type { Attendance } from "@quadmate/common/attendance/calculateAttendance";
import {
  calculateOverallAttendance,
  type SubjectAttendance,
} from "@quadmate/common/attendance/calculateSubjectAttendance";
import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import { html, type Html } from "../../pages/html";

function formatAdvice({ status, skippableCount, requiredCount }: Attendance): string {
  return {
    empty: "No marks yet",
    safe: `Can skip ${skippableCount}`,
    atLimit: "Can’t skip the next one",
    belowTarget: `Attend ${requiredCount} more`,
    unreachable: "Target unreachable",
  }[status];
}

function renderOverall(attendances: SubjectAttendance[]): Html {
  const { percentage, attendedCount, skippedCount, belowTargetCount } =
    calculateOverallAttendance(attendances);
  if (percentage === null) {
    return html`<p class="overall-detail">
      Mark a class Went or Bunked on your phone to see where you stand.
    </p>`;
  }

  const subjectNoun = belowTargetCount === 1 ? "subject" : "subjects";
  return html`<p class="overall-percentage">${percentage}%</p>
    <p class="overall-detail">Went to ${attendedCount} of ${attendedCount + skippedCount}</p>
    ${
      belowTargetCount > 0
        ? html`<p class="overall-status is-low small">
            ${belowTargetCount} ${subjectNoun} below target
          </p>`
        : html`<p class="overall-status small">Every subject is on target</p>`
    }`;
}

function renderSubject({ subject, attendance }: SubjectAttendance): Html {
  const { percentage, attendedCount, totalCount, targetPct, status } = attendance;
  return html`<li class="subject-row subject-${subject.colorIndex}">
    <div class="ring">
      <svg viewBox="0 0 52 52" aria-hidden="true">
        <circle cx="26" cy="26" r="23" />
        ${percentage ? html`<circle cx="26" cy="26" r="23" pathLength="100" stroke-dasharray="${percentage} 100" />` : null}
      </svg>
      <strong>${formatPercentage(percentage)}</strong>
    </div>
    <div>
      <strong><bdi>${subject.name}</bdi></strong>
      <p class="advice small" data-status="${status}">${formatAdvice(attendance)}</p>
      <p class="muted small">${attendedCount} of ${totalCount} · target ${targetPct}%</p>
    </div>
  </li>`;
}

export function renderAttendance(attendances: SubjectAttendance[]): Html {
  return html`<section class="attendance" aria-label="Attendance">
    <div class="overall">
      <h2>Attendance</h2>
      ${renderOverall(attendances)}
    </div>
    ${
      attendances.length > 0 &&
      html`<ul class="card">
        ${attendances.map(renderSubject)}
      </ul>`
    }
  </section>`;
}
