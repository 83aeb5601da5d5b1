import { html, type Html } from "../../pages/html";

/** Strokes in a 24 × 24 view box. */
const ICON_PATHS = {
  previous: "M15 6l-6 6 6 6",
  next: "M9 6l6 6-6 6",
  check: "M5 12.5l4.5 4.5L19 7.5",
  cross: "M7 7l10 10M17 7L7 17",
  minus: "M6 12h12",
  plus: "M12 5v14M5 12h14",
  scan: "M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5M8 12h8",
  phone: "M8 3h8a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 17h2",
};

export type IconName = keyof typeof ICON_PATHS;
type FormIntent = "pair" | "unpair" | "addTask" | "setTaskDone";

export function renderIcon(name: IconName): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

/** The hidden fields that every form needs. */
export function renderIntentFields(intent: FormIntent, csrfToken: string): Html {
  return html`<input type="hidden" name="intent" value="${intent}" />
    <input type="hidden" name="csrfToken" value="${csrfToken}" />`;
}

export function renderUnpairForm(label: string, csrfToken: string): Html {
  return html`<form method="post" action="?">
    ${renderIntentFields("unpair", csrfToken)}
    <button class="button neutral">${label}</button>
  </form>`;
}

/** Links the control named `fieldName` to its `renderFieldError`. */
export function renderInvalidAttributes(fieldName: string): Html {
  return html`aria-invalid="true" aria-describedby="${fieldName}-error"`;
}

export function renderFieldError(fieldName: string, message: string): Html {
  return html`<p id="${fieldName}-error" class="field-error small" role="alert">${message}</p>`;
}
