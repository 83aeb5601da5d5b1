import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { fetchSessionState } from "../browser/fetchSessionState";
import { requireElement } from "../browser/requireElement";

const POLL_INTERVAL_MS = 15_000;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PAGE_AGE_MS = 10 * MINUTE_MS;

const loadedAt = Date.now();
const saveError = requireElement("#save-error", HTMLElement);

/** Requests run in order, so that an older task list never replaces a newer one. */
let requestQueue = Promise.resolve();

/** Clears the page first, so that nothing private stays visible if the navigation fails. */
function leaveDashboard(): void {
  document.body.replaceChildren();
  location.replace("?notice=ended");
}

async function checkSession(): Promise<void> {
  if (!document.hidden && (await fetchSessionState()) === "unpaired") leaveDashboard();
}

function hasUnsavedChanges(): boolean {
  return document.querySelector("#title:not(:placeholder-shown), [aria-busy]") !== null;
}

/** Brings the date, the timetable and the attendance up to date when the user returns to the tab. */
async function handleVisibilityChange(): Promise<void> {
  if (document.hidden) return;
  const state = await fetchSessionState();
  const isStale = Date.now() - loadedAt > MAX_PAGE_AGE_MS;
  if (state === "unpaired") leaveDashboard();
  else if (state === "approved" && isStale && !hasUnsavedChanges()) location.reload();
}

/** Requests the task panel and replaces the elements that `selectors` match. */
async function updateTaskPanel(selectors: string[], options?: RequestInit): Promise<void> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch("?view=tasks", { ...options, signal });
  if (response.status === 403) return leaveDashboard();
  if (!response.ok && response.status !== 422) throw new Error(`status is ${response.status}`);

  const panel = new DOMParser().parseFromString(await response.text(), "text/html");
  const focusedId = document.activeElement?.id;
  for (const selector of selectors) {
    const current = requireElement(selector, HTMLElement);
    const updated = requireElement(selector, HTMLElement, panel);
    // Replacing an element cancels a click that has begun on it.
    if (!current.isEqualNode(updated)) current.replaceWith(updated);
  }
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

function encodeForm(form: HTMLFormElement): URLSearchParams {
  const body = new URLSearchParams();
  for (const [name, value] of new FormData(form)) {
    if (typeof value === "string") body.set(name, value);
  }
  return body;
}

function focusTaskForm(): void {
  const invalidControl = document.querySelector<HTMLElement>("[aria-invalid]");
  (invalidControl ?? document.getElementById("title"))?.focus();
}

function submitForm(form: HTMLFormElement): void {
  const isTaskForm = form.matches("#task-form");
  const selectors = isTaskForm ? ["#task-form", "#task-list"] : ["#task-list"];
  const body = encodeForm(form);
  form.setAttribute("aria-busy", "true");
  saveError.hidden = true;

  requestQueue = requestQueue.then(async () => {
    try {
      await updateTaskPanel(selectors, { method: "POST", body });
      if (isTaskForm) focusTaskForm();
    } catch {
      form.removeAttribute("aria-busy");
      saveError.hidden = false;
    }
  });
}

requireElement("#tasks", HTMLElement).addEventListener("submit", (event) => {
  event.preventDefault();
  const form = event.target;
  if (form instanceof HTMLFormElement && !form.hasAttribute("aria-busy")) submitForm(form);
});

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedChanges()) event.preventDefault();
});

// Shows the tasks that changed on the phone meanwhile. That fails if the session has ended.
window.addEventListener("focus", () => {
  requestQueue = requestQueue.then(() => updateTaskPanel(["#task-list"])).catch(checkSession);
});

document.addEventListener("visibilitychange", () => void handleVisibilityChange());
setInterval(() => void checkSession(), POLL_INTERVAL_MS);
