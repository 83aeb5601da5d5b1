import { MAX_TASK_TITLE_LENGTH } from "@quadmate/common/tasks/task";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { html, type Html } from "../../pages/html";
import type { TaskForm } from "../taskForm";
import {
  renderFieldError,
  renderIcon,
  renderIntentFields,
  renderInvalidAttributes,
} from "./elements";

type SelectOption = [value: string, label: string];

const FIELDS = {
  title: {
    label: "New task",
    error: `Give it a title of up to ${MAX_TASK_TITLE_LENGTH} characters.`,
  },
  dueDate: { label: "Due date", error: "Enter a date with its full year." },
  dueTime: { label: "Due time", error: "Enter a time." },
  subjectId: { label: "Subject", error: "Choose a subject." },
  type: { label: "Type", error: "Choose a type." },
  reminder: { label: "Reminder", error: "That reminder would be in the past." },
};
type FieldName = keyof typeof FIELDS;

const TYPE_OPTIONS: SelectOption[] = [
  ["assignment", "Assignment"],
  ["exam", "Exam"],
];
const REMINDER_OPTIONS: SelectOption[] = [
  ["none", "None"],
  ["hourBefore", "1 hour before"],
  ["dayBefore", "1 day before"],
  ["weekBefore", "1 week before"],
];

function renderField(
  name: FieldName,
  form: TaskForm,
  renderControl: (attributes: Html) => Html,
): Html {
  const isInvalid = form.invalidFields.includes(name);
  return html`<div class="field" data-name="${name}">
    <label for="${name}">${FIELDS[name].label}</label>
    ${renderControl(html`id="${name}" name="${name}" ${isInvalid && renderInvalidAttributes(name)}`)}
    ${isInvalid && renderFieldError(name, FIELDS[name].error)}
  </div>`;
}

function renderInput(name: FieldName, form: TaskForm, extraAttributes: Html): Html {
  return renderField(
    name,
    form,
    (attributes) =>
      html`<input ${attributes} ${extraAttributes} value="${form.values[name] ?? ""}" />`,
  );
}

function renderSelect(name: FieldName, form: TaskForm, options: SelectOption[]): Html {
  const optionElements = options.map(
    ([value, label]) =>
      html`<option value="${value}" ${value === form.values[name] && "selected"}>${label}</option>`,
  );
  return renderField(
    name,
    form,
    (attributes) =>
      html`<select ${attributes}>
        ${optionElements}
      </select>`,
  );
}

export function renderTaskForm(form: TaskForm, subjects: Subject[], csrfToken: string): Html {
  const subjectOptions = subjects.map(({ id, name }): SelectOption => [id, name]);

  return html`<form id="task-form" method="post" action="?" autocomplete="off" novalidate>
    ${renderIntentFields("addTask", csrfToken)}
    <input type="hidden" name="id" value="${form.values.id ?? ""}" />
    ${renderInput("title", form, html`placeholder="What’s due?"`)}
    <div class="task-options">
      ${renderInput("dueDate", form, html`type="date"`)}
      ${renderInput("dueTime", form, html`type="time"`)}
      ${renderSelect("subjectId", form, [["", "No subject"], ...subjectOptions])}
      ${renderSelect("type", form, TYPE_OPTIONS)}
      ${renderSelect("reminder", form, REMINDER_OPTIONS)}
      <p class="reminder-hint muted small">
        Open Quadmate on your phone once, so it can set the reminder.
      </p>
      <button class="button primary">${renderIcon("plus")}Add task</button>
    </div>
  </form>`;
}
