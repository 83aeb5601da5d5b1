import {
  PAIRING_CODE_LIFETIME_MINUTES,
  PAIRING_LIFETIME_DAYS,
} from "@quadmate/common/pairing/pairedDevice";
import { LOGO, WORDMARK } from "../../pages/brand";
import { html, type Html } from "../../pages/html";
import type { Page } from "../../pages/sendPage";
import {
  renderFieldError,
  renderIcon,
  renderIntentFields,
  renderInvalidAttributes,
  renderUnpairForm,
} from "./elements";

const NOTICES = {
  declined: "The request was declined or timed out. Get a new code to try again.",
  ended: "This computer is no longer paired.",
};

const CODE_ERRORS = {
  malformed: "A code has 8 letters and digits, like K7QM-2XRD.",
  notFound: `That code is wrong, used or more than ${PAIRING_CODE_LIFETIME_MINUTES} minutes old. Check your phone.`,
  rateLimited: "That’s a lot of tries. Wait a few minutes, then try again.",
};

export type CodeError = keyof typeof CODE_ERRORS;

interface CodePageOptions {
  csrfToken: string;
  isScanning?: boolean;
  notice?: keyof typeof NOTICES;
  typedCode?: string;
  isPersistent?: boolean;
  error?: CodeError;
}

const SCANNER = html`<div class="scanner">
    <video muted playsinline aria-label="Camera"></video>
  </div>
  <p id="camera-error" class="notice small" role="alert" hidden>
    We can’t use your camera. Allow it in your browser’s address bar and reload, or type the code.
  </p>`;

function createEntryPage(title: string, content: Html, scripts: string[] = []): Page {
  const body = html`<main class="entry">
    <div class="entry-hero">
      ${WORDMARK}
      <p class="entry-headline">Your week, on a bigger screen.</p>
      <p class="entry-summary">
        Timetable, attendance and tasks. Chats and money stay on your phone.
      </p>
      <div class="entry-art">${LOGO}</div>
    </div>
    <div class="entry-content">
      <h1>${title}</h1>
      ${content}
    </div>
  </main>`;
  return { title, body, scripts, stylesheets: ["controls.css", "entry.css"] };
}

function renderCodeForm({
  csrfToken,
  typedCode = "",
  isPersistent = false,
  error,
}: CodePageOptions): Html {
  return html`<form id="code-form" method="post" action="?">
    ${renderIntentFields("pair", csrfToken)}
    <div class="field">
      <label for="code">Code</label>
      <input
        id="code"
        name="code"
        value="${typedCode}"
        placeholder="XXXX-XXXX"
        autocomplete="off"
        autocapitalize="characters"
        spellcheck="false"
        autofocus
        ${error ? renderInvalidAttributes("code") : null}
      />
      ${error ? renderFieldError("code", CODE_ERRORS[error]) : null}
    </div>
    <label class="choice">
      <input type="checkbox" name="isPersistent" ${isPersistent && "checked"} />
      <span>
        Stay paired for ${PAIRING_LIFETIME_DAYS} days
        <span class="muted small">Leave this off on a shared computer.</span>
      </span>
    </label>
    <button class="button primary">Pair this computer</button>
  </form>`;
}

export function createCodePage(options: CodePageOptions): Page {
  const { isScanning = false, notice } = options;
  if (isScanning) {
    const content = html`${SCANNER} ${renderCodeForm(options)}
      <a class="button secondary" href="?">Stop scanning</a>`;
    return createEntryPage("Hold up the QR code", content, ["scanCode.js"]);
  }

  return createEntryPage(
    "Pair with your phone",
    html`${notice ? html`<p class="notice small" role="status">${NOTICES[notice]}</p>` : null}
      <ol class="steps">
        <li>Open Quadmate and tap your picture.</li>
        <li>Choose <strong>Pair a computer</strong>.</li>
        <li>Type the code here, or scan it.</li>
      </ol>
      ${renderCodeForm(options)}
      <a class="button secondary" href="?view=scan">${renderIcon("scan")}Scan the QR code</a>`,
  );
}

/** Does not name the account: the code may have been guessed or read over a shoulder. */
export function createApprovalPage(deviceLabel: string, csrfToken: string): Page {
  return createEntryPage(
    "Check your phone",
    html`<p class="muted">Tap <strong>Approve</strong> in Quadmate, and your week opens here.</p>
      <div class="approval" role="status">
        <span class="approval-icon">${renderIcon("phone")}</span>
        <strong>${deviceLabel}</strong>
        <span class="muted small">Waiting for your approval</span>
      </div>
      ${renderUnpairForm("Cancel", csrfToken)}`,
    ["awaitApproval.js"],
  );
}

export function createErrorPage(title: string, message: string): Page {
  return createEntryPage(
    title,
    html`<p class="muted">${message}</p>
      <a class="button primary" href="?">Reload</a>`,
  );
}
